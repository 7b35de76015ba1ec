// Likes and follows show at once. A wish lies over the server's answer until the server agrees,
// and one call for each work or person is out at a time, so quick taps cannot overtake each other.
import { notifyManager } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';

import { isOffline } from '../services/api/client.js';
import { communityApi } from '../services/api/communityApi.js';
import { refresh, updateEverywhere } from '../services/community/cache.js';
import { showError } from './toastStore.js';

const useWishes = create(() => ({}));
const sending = new Set();

/** The state and count to show, given those that the server last sent. */
export function useReaction(id, isOn, count) {
  const wanted = useWishes((wishes) => wishes[id]) ?? isOn;
  return [wanted, count + Number(wanted) - Number(isOn)];
}

// A call with no answer may still have been carried out, and asking again tells.
function sendTwiceIfUnanswered(send) {
  const options = { idempotencyKey: uuid() };
  return send(options).catch((error) => (isOffline(error) ? send(options) : Promise.reject(error)));
}

function forgetWish(id) {
  if (!sending.has(id)) useWishes.setState(({ [id]: _settled, ...others }) => others, true);
}

async function wish(call, id, wanted) {
  useWishes.setState({ [id]: wanted });
  if (sending.has(id)) return;
  sending.add(id);
  try {
    let sent;
    while (sent !== useWishes.getState()[id]) {
      sent = useWishes.getState()[id];
      updateEverywhere(id, await sendTwiceIfUnanswered((options) => call(id, sent, options)));
    }
  } catch (error) {
    showError(error);
  }
  sending.delete(id);
  // Queued behind the cache's own news to the screens, or the old state would flash.
  notifyManager.schedule(() => forgetWish(id));
}

export const setLiked = (workId, liked) => wish(communityApi.like, workId, liked);

export async function setFollowed(user, personId, followed) {
  await wish(communityApi.follow, personId, followed);
  refresh('feed', 'following');
  refresh('person', user.id, 'profile');
}
