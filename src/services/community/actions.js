// Writes to the community, each followed by what it changes on screen.
import { toSnapshot } from '../../../core/share/snapshot.js';
import { communityApi } from '../api/communityApi.js';
import { moderationApi } from '../api/moderationApi.js';
import { queryClient } from '../api/queryClient.js';
import { dropEverywhere, putFirst, refresh, updateEverywhere } from './cache.js';
import { applicationQuery, commentsQuery, feedQuery, operatorQuery, workQuery } from './queries.js';

/** Lets a work's page open at once, offline too, from the card that was tapped. */
export const rememberWork = (work) => queryClient.setQueryData(workQuery(work.id).queryKey, work);

export async function publishWork(pattern, details) {
  const work = await communityApi.publish({ snapshot: toSnapshot(pattern), ...details });
  rememberWork(work);
  putFirst(feedQuery('latest').queryKey, work);
  refresh('person', work.author.id);
  return work;
}

export async function editCaption(workId, typed) {
  const { caption } = await communityApi.editCaption(workId, typed);
  updateEverywhere(workId, { caption });
}

export async function pinWork(work, pinned) {
  await communityApi.pin(work.id, pinned);
  updateEverywhere(work.id, { pinned });
  refresh('person', work.author.id, 'profile');
}

export async function deleteWork(work) {
  await communityApi.deleteWork(work.id);
  dropEverywhere(({ id }) => id === work.id);
  refresh('person', work.author.id, 'profile');
}

export async function addComment(workId, text) {
  const comment = await communityApi.addComment(workId, text);
  putFirst(commentsQuery(workId).queryKey, comment);
  refresh('comments', workId);
  refresh('work', workId);
  return comment;
}

export async function deleteComment(workId, commentId) {
  await communityApi.deleteComment(commentId);
  dropEverywhere(({ id }) => id === commentId);
  refresh('work', workId);
}

export async function setBlocked(userId, blocked) {
  await communityApi.block(userId, blocked);
  if (blocked) dropEverywhere(({ author }) => author?.id === userId);
  updateEverywhere(userId, { blocked });
  refresh();
}

export async function applyAsArtist(statement) {
  queryClient.setQueryData(applicationQuery.queryKey, await communityApi.apply(statement));
}

// Also after a refusal: another operator may have got there first.
const refreshQueue = (queue) => () => {
  refresh();
  return queryClient.invalidateQueries({ queryKey: operatorQuery(queue).queryKey });
};

export const reviewReport = (reported, outcome) =>
  moderationApi.review(reported, outcome).finally(refreshQueue('reports'));

export const decideApplication = (applicationId, decision) =>
  moderationApi.decide(applicationId, decision).finally(refreshQueue('applications'));
