// A work or a person can sit in several cached answers at once. These change every copy.
import { queryClient } from '../api/queryClient.js';

export const communityKey = (...parts) => ['community', ...parts];

/** Asks the server again for every answer whose key starts with these parts. */
export const refresh = (...parts) =>
  queryClient.invalidateQueries({ queryKey: communityKey(...parts) });

function changeAnswer(query, change) {
  const { data, dataUpdatedAt } = query.state;
  const changed = data && change(data);
  if (changed === data) return;
  queryClient.setQueryData(query.queryKey, changed, { updatedAt: dataUpdatedAt });
}

// An answer already on its way may be older than the change, so it is changed too when it lands.
function changeAnswers(queryKey, change) {
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({ queryKey })) {
    changeAnswer(query, change);
    if (query.state.fetchStatus === 'idle') continue;
    const unsubscribe = cache.subscribe(() => {
      if (query.state.fetchStatus !== 'idle') return;
      unsubscribe();
      changeAnswer(query, change);
    });
  }
}

/** `change` gives each matching work, comment or person anew, or null to take it out. */
export function changeEverywhere(matches, change) {
  const changeList = (list) =>
    list.flatMap((item) => (matches(item) ? (change(item) ?? []) : item));
  changeAnswers(communityKey(), (answer) => {
    if (matches(answer)) return change(answer);
    if (answer.portfolio?.some(matches))
      return { ...answer, portfolio: changeList(answer.portfolio) };
    if (!answer.pages?.some(({ items }) => items.some(matches))) return answer;
    return {
      ...answer,
      pages: answer.pages.map((page) => ({ ...page, items: changeList(page.items) })),
    };
  });
}

export const updateEverywhere = (id, fields) =>
  changeEverywhere(
    (item) => item.id === id,
    (item) => ({ ...item, ...fields }),
  );

export const dropEverywhere = (matches) => changeEverywhere(matches, () => null);

export const putFirst = (queryKey, item) =>
  changeAnswers(queryKey, (answer) => {
    const [first, ...rest] = answer.pages;
    if (first.items.some(({ id }) => id === item.id)) return answer;
    return { ...answer, pages: [{ ...first, items: [item, ...first.items] }, ...rest] };
  });
