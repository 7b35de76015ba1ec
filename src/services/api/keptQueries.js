// Keeps the newest server answers on the device, apart for each owner, to be read offline.
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';

import { openRecords } from '../storage/records.js';
import { queryClient } from './queryClient.js';

const KEY = 'queries';
const SAVE_DELAY_MS = 500;
const MAX_PAGES = 5;
// Under what one stored record may hold.
const MAX_LENGTH = 500_000;

const isWorthKeeping = ({ state, meta }) =>
  state.data !== undefined && meta?.keep !== false && ![403, 404].includes(state.error?.status);

const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, MAX_PAGES),
  pageParams: pageParams.slice(0, MAX_PAGES),
});

// A refresh that failed offline must not make the answer before it look failed after a restart.
const lastAnswerOf = ({ state, ...query }) => ({
  ...query,
  state: {
    ...state,
    data: state.data?.pageParams ? firstPages(state.data) : state.data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  },
});

function newestThatFit(queries) {
  let room = MAX_LENGTH;
  return queries
    .map(lastAnswerOf)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
}

function persisterFor(owner) {
  const records = openRecords({ kind: 'cache', owner });
  return {
    persistClient: ({ clientState, ...stamp }) =>
      records.write(KEY, {
        ...stamp,
        clientState: { mutations: [], queries: newestThatFit(clientState.queries) },
      }),
    restoreClient: () => records.read(KEY),
    removeClient: () => records.remove([KEY]),
  };
}

// The server has all of it, so a copy that cannot be read or written is no loss.
const carryOnWithout = () => {};

let stopKeeping = () => {};

/** Empties the cache, on screens that are open too, and fills it with what this owner last saw. */
export async function openQueriesOf(owner) {
  stopKeeping();
  const cache = queryClient.getQueryCache();
  cache.getAll().forEach((query) => query.reset());

  const options = {
    queryClient,
    persister: persisterFor(owner),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  };
  await persistQueryClientRestore(options).catch(carryOnWithout);

  let timer = null;
  const unsubscribe = cache.subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    timer ??= setTimeout(() => {
      timer = null;
      persistQueryClientSave(options).catch(carryOnWithout);
    }, SAVE_DELAY_MS);
  });
  stopKeeping = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
