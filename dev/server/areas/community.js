// A small, lively sample community, made through the real services.
import { saveFeedback } from '../../../backend/services/accounts/feedback.js';
import { applyAsArtist } from '../../../backend/services/community/artists.js';
import { addComment } from '../../../backend/services/community/comments.js';
import { setLike } from '../../../backend/services/community/likes.js';
import { setFollowed } from '../../../backend/services/community/relations.js';
import { fileReport } from '../../../backend/services/community/reports.js';
import { drawWork, publishWork, setPinned } from '../../../backend/services/community/works.js';
import { storeMedia } from '../../../backend/services/media/index.js';
import { before } from '../../../backend/time.js';
import { toSnapshot } from '../../../core/share/snapshot.js';
import { samplePattern } from '../../samples/patterns.js';
import { samplePicture } from '../../samples/pictures.js';
import { FAN_NAMES, POSTS } from '../community/posts.js';
import { makeUser } from '../makeUser.js';

const ARTISTS = ['mei', 'jonas'];
const PINNED = ['panda', 'luckyCat', 'shiba', 'lighthouse', 'sunset'];
const AVATARS = {
  ann: 'strawberry',
  mei: 'panda',
  jonas: 'balloon',
  yuki: 'penguin',
  sofia: 'cactus',
  minjun: 'frog',
};
const FOLLOWERS = { mei: 38, jonas: 29, yuki: 17, sofia: 8, minjun: 6, ann: 5 };

const earlier = (ctx, hours) => ({
  ...ctx,
  clock: { now: () => before(ctx.clock.now(), { minutes: hours * 60 }) },
});

async function dressProfile(ctx, name, { id }) {
  const avatar = await storeMedia(
    ctx,
    id,
    await samplePicture(AVATARS[name], { width: 320, aspect: 1 }),
  );
  await ctx.db.run('UPDATE users SET avatar_id = $2, is_artist = $3 WHERE id = $1', [
    id,
    avatar.id,
    ARTISTS.includes(name),
  ]);
}

async function prepare(ctx, people, { paper, ...entry }) {
  const snapshot = toSnapshot(samplePattern(entry.piece));
  return {
    ...entry,
    snapshot,
    photoId: await drawWork(ctx, people[entry.by], { snapshot, paper }),
  };
}

async function post(ctx, people, crowd, { piece, by, hoursAgo, fans, talk = [], ...fields }) {
  const { id: workId } = await publishWork(earlier(ctx, hoursAgo), people[by], {
    allowImport: true,
    ...fields,
  });
  for (const fan of crowd.slice(0, fans)) await setLike(ctx, fan, { workId, liked: true });
  for (const [turn, [name, text]] of talk.entries()) {
    await addComment(earlier(ctx, hoursAgo / (turn + 1.5)), people[name], { workId, text });
  }
  if (PINNED.includes(piece)) {
    await setPinned(ctx, { ...people[by], isArtist: true }, { workId, pinned: true });
  }
  return workId;
}

async function giveOperatorWork(ctx, { ann, yuki, sofia }, workId) {
  const spammer = await makeUser(ctx, { displayName: 'Best deals 4U' });
  const text = 'Cheap followers!!! Message me for 1,000 likes today';
  const { id: targetId } = await addComment(ctx, spammer, { workId, text });
  const spam = { kind: 'comment', targetId, reason: 'spam' };
  await fileReport(ctx, ann, { ...spam, note: 'Nothing to do with beads.' });
  await fileReport(ctx, sofia, spam);
  await saveFeedback(earlier(ctx, 20), sofia, {
    text: 'Check stock saved me a trip to the shop. Could you add round pegboards?',
    appVersion: '1.0.0',
  });
  await applyAsArtist(earlier(ctx, 6), yuki, {
    statement:
      'I have drawn my own sweets and seasons for three years, and teach a Saturday class in Kyoto.',
  });
}

async function seed(ctx, people) {
  const { ann, operator, ...makers } = people;
  const onlookers = [];
  for (const displayName of FAN_NAMES) onlookers.push(await makeUser(ctx, { displayName }));
  const crowd = [...Object.values(makers), ...onlookers];

  for (const [name, count] of Object.entries(FOLLOWERS)) {
    await dressProfile(ctx, name, people[name]);
    const userId = people[name].id;
    const followers = [...crowd.slice(0, count).reverse(), ...(count > 10 ? [ann] : [])];
    for (const fan of followers.filter(({ id }) => id !== userId)) {
      await setFollowed(ctx, fan, { userId, followed: true });
    }
  }
  const entries = await Promise.all(POSTS.map((entry) => prepare(ctx, people, entry)));
  const workIds = [];
  for (const entry of entries) workIds.push(await post(ctx, people, crowd, entry));
  await giveOperatorWork(ctx, people, workIds[0]);
}

export const communityDev = { seed };
