// Instant likes against a server that answers when the test says so.
import { useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';

import { Problem } from '../../core/Problem.js';
import { communityApi } from '../services/api/communityApi.js';
import { queryClient } from '../services/api/queryClient.js';
import { rememberWork } from '../services/community/actions.js';
import { feedQuery, workQuery } from '../services/community/queries.js';
import { setLiked, useReaction } from './reactionStore.js';
import { hideToast, useToast } from './toastStore.js';

const WORK = { id: 'cat', liked: false, likeCount: 7, commentCount: 0 };
const FEED_KEY = feedQuery('latest').queryKey;

const step = (action) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(10);
  });

function showWork() {
  queryClient.clear();
  hideToast();
  rememberWork(WORK);
  queryClient.setQueryData(FEED_KEY, { pages: [{ items: [WORK] }], pageParams: [null] });
  const calls = [];
  jest.spyOn(communityApi, 'like').mockImplementation(
    (_id, liked, { idempotencyKey }) =>
      new Promise((resolve, reject) => {
        const answer = () => resolve({ liked, likeCount: 7 + liked });
        calls.push({
          liked,
          idempotencyKey,
          answer,
          drop: () => reject(new Problem('common.offline')),
        });
      }),
  );
  const shown = [];
  const { unmount } = renderHook(() => {
    const { data } = useQuery({ ...workQuery(WORK.id), staleTime: Infinity }, queryClient);
    shown.push(useReaction(data.id, data.liked, data.likeCount));
  });
  return { calls, shown, unmount, tap: () => step(() => setLiked(WORK.id, !shown.at(-1)[0])) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('in any order of taps and answers, only the last tap shows, and the server ends on it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('tap', 'answer'), { maxLength: 12 }),
      async (events) => {
        const { calls, shown, tap, unmount } = showWork();
        let wanted = false;
        for (const event of [...events, 'answer', 'answer']) {
          const before = shown.length;
          if (event === 'tap') wanted = !wanted;
          await (event === 'tap' ? tap() : step(() => calls.shift()?.answer()));
          expect(calls.length).toBeLessThanOrEqual(1);
          for (const frame of [...shown.slice(before), shown.at(-1)]) {
            expect(frame).toEqual([wanted, 7 + wanted]);
          }
        }
        const [inFeed] = queryClient.getQueryData(FEED_KEY).pages[0].items;
        expect(inFeed).toMatchObject({ liked: wanted, likeCount: 7 + wanted });
        unmount();
      },
    ),
    { numRuns: 40 },
  ));

test('an unanswered like is sent again under its key, and undone if that fails too', async () => {
  const { calls, shown, tap } = showWork();
  await tap();
  await step(calls[0].drop);
  expect(calls[1]).toMatchObject({ liked: true, idempotencyKey: calls[0].idempotencyKey });
  expect(shown.at(-1)).toEqual([true, 8]);

  await step(calls[1].drop);
  expect(shown.at(-1)).toEqual([false, 7]);
  expect(useToast.getState().toast.isError).toBe(true);
});

test('a refresh that left before the like does not undo it', async () => {
  const { calls, shown, tap } = showWork();
  let answerRefresh;
  jest
    .spyOn(communityApi, 'work')
    .mockReturnValue(new Promise((resolve) => (answerRefresh = resolve)));
  await step(() => queryClient.refetchQueries(workQuery(WORK.id)));
  await tap();
  await step(calls[0].answer);
  await step(() => answerRefresh(WORK));
  expect(shown.at(-1)).toEqual([true, 8]);
});
