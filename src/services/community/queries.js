// What the community's screens ask the server, as options for `useQuery` and `usePagedQuery`.
import { communityApi } from '../api/communityApi.js';
import { moderationApi } from '../api/moderationApi.js';
import { changeEverywhere, communityKey, dropEverywhere } from './cache.js';

/** What is gone is cached as null, and leaves the lists too, so that it cannot be read offline. */
const orGone = (id) => (error) => {
  if (error.status !== 404) throw error;
  dropEverywhere((item) => item.id === id || item.author?.id === id);
  return null;
};

export const feedQuery = (name) => ({
  queryKey: communityKey('feed', name),
  fetchPage: communityApi.feed(name),
});

// A copy that disagrees about the reader's own like may be newer, and keeps its count.
const shareCounts = ({ id, liked, likeCount, commentCount }) =>
  changeEverywhere(
    (item) => item.id === id,
    (copy) => ({ ...copy, commentCount, ...(copy.liked === liked && { likeCount }) }),
  );

async function fetchWork(workId) {
  const work = await communityApi.work(workId).catch(orGone(workId));
  if (work) shareCounts(work);
  return work;
}

export const workQuery = (workId) => ({
  queryKey: communityKey('work', workId),
  queryFn: () => fetchWork(workId),
});

export const commentsQuery = (workId) => ({
  queryKey: communityKey('comments', workId),
  fetchPage: communityApi.comments(workId),
});

export const profileQuery = (userId) => ({
  queryKey: communityKey('person', userId, 'profile'),
  queryFn: () => communityApi.profile(userId).catch(orGone(userId)),
});

/** `list` is "works", "followers" or "following". */
export const personListQuery = (userId, list) => ({
  queryKey: communityKey('person', userId, list),
  fetchPage: communityApi.listOf(userId, list),
});

export const blockedQuery = { queryKey: communityKey('blocked'), fetchPage: communityApi.blocked };

export const applicationQuery = {
  queryKey: communityKey('application'),
  queryFn: communityApi.application,
};

/** `queue` is "reports", "applications" or "feedback". None is kept on the device. */
export const operatorQuery = (queue) => ({
  queryKey: ['moderation', queue],
  fetchPage: moderationApi[queue],
  meta: { keep: false },
});
