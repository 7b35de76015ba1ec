// Profiles, follows, blocks, and what deleting an account leaves.
import { setUpTestServer } from '../support/testServer.js';
import {
  block,
  comment,
  errorOf,
  follow,
  idsAt,
  makeUsers,
  ok,
  publish,
  report,
} from './support.js';

const server = setUpTestServer();
let ann, ben, cai;

beforeEach(async () => {
  [ann, ben, cai] = await makeUsers(server, 3);
});

const profile = (viewer, { id }) => ok(viewer.get(`/people/${id}`));

test('following counts once, shows in both lists and can be undone', async () => {
  await Promise.all([follow(ann, ben), follow(ann, ben), follow(ben, ann)].map(ok));
  await ok(follow(cai, ben));
  expect(await profile(ann, ben)).toMatchObject({
    followed: true,
    followerCount: 2,
    followingCount: 1,
  });
  expect(await idsAt(server.guest, `/people/${ben.id}/followers`)).toEqual([cai.id, ann.id]);
  expect(await idsAt(server.guest, `/people/${cai.id}/following`)).toEqual([ben.id]);
  expect(await ok(follow(ann, ben, false))).toEqual({ followed: false, followerCount: 1 });
  expect(await errorOf(follow(ann, ann))).toEqual([400, 'community.notYourself']);
});

test("nothing public holds a person's address", async () => {
  await comment(ann, await publish(ann));
  await ok(follow(ann, ben));
  for (const path of [`/people/${ann.id}`, `/people/${ben.id}/followers`, '/feed/latest']) {
    expect(JSON.stringify(await ok(ben.get(path)))).not.toContain(ann.email);
  }
});

test('a block parts two people both ways until it is lifted', async () => {
  const [annWork, benWork, caiWork] = await Promise.all(
    [ann, ben, cai].map((user) => publish(user)),
  );
  const annSaid = await comment(ann, caiWork);
  const benSaid = await comment(ben, caiWork);
  await Promise.all(
    [follow(ann, ben), follow(ben, ann), follow(ann, cai), follow(ben, cai)].map(ok),
  );
  await block(ann, ben);

  for (const [viewer, other, work, ownComment] of [
    [ann, ben, benWork, annSaid],
    [ben, ann, annWork, benSaid],
  ]) {
    expect(await idsAt(viewer, '/feed/latest')).not.toContain(work.id);
    expect(await idsAt(viewer, '/feed/following')).toEqual([caiWork.id]);
    expect(await idsAt(viewer, `/people/${other.id}/works`)).toEqual([]);
    expect(await idsAt(viewer, `/people/${cai.id}/followers`)).toEqual([viewer.id]);
    expect(await idsAt(viewer, `/works/${caiWork.id}/comments`)).toEqual([ownComment.id]);
    expect((await profile(cai, viewer)).followerCount).toBe(0);
    await viewer.get(`/works/${work.id}/pattern`).expect(404);
    await viewer.post('/like', { workId: work.id }).expect(404);
    await viewer.post(`/works/${work.id}/comments`, { text: 'Hey' }).expect(404);
    await follow(viewer, other).expect(404);
  }
  await ben.get(`/people/${ann.id}`).expect(404);
  expect((await profile(ann, ben)).blocked).toBe(true);
  expect(await idsAt(ann, '/blocks')).toEqual([ben.id]);

  await block(ben, ann, false);
  await ben.get(`/works/${annWork.id}`).expect(404);
  await block(ann, ben, false);
  await ben.get(`/works/${annWork.id}`).expect(200);
});

test('a follow sent at the moment of a block does not outlive it', async () => {
  const fans = await makeUsers(server, 12);
  await Promise.all(fans.flatMap((fan) => [follow(fan, ann), block(ann, fan)]));
  expect((await profile(ann, ann)).followerCount).toBe(0);
});

test('deleting an account takes its works away and leaves the counts right', async () => {
  const [annWork, benWork] = await Promise.all([publish(ann), publish(ben)]);
  for (const [fan, work] of [
    [ann, benWork],
    [cai, benWork],
    [ben, annWork],
  ]) {
    await ok(fan.post('/like', { workId: work.id }));
    await comment(fan, work);
    await ok(follow(fan, work.author));
  }
  await report(ann, 'work', benWork).expect(204);
  await ok(ann.post('/artist-application', { statement: 'Hello' }));

  await ann.delete('/account').expect(204);

  expect(await ok(cai.get(`/works/${benWork.id}`))).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  });
  expect(await profile(cai, ben)).toMatchObject({ followerCount: 1, followingCount: 0 });
  expect(await idsAt(cai, '/feed/latest')).not.toContain(annWork.id);
  for (const path of [`/works/${annWork.id}`, annWork.picture.url, `/people/${ann.id}`]) {
    await cai.get(path).expect(404);
  }
  await follow(cai, ann).expect(404);
  const operator = await server.makeUser({ isOperator: true });
  expect(await idsAt(operator, '/admin/applications')).toEqual([]);
  expect(await idsAt(operator, '/admin/reports')).toEqual([]);
});
