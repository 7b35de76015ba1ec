// The operator's work: reports, artist applications and feedback.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { setUpTestServer } from '../support/testServer.js';
import { comment, errorOf, follow, idsAt, makeUsers, ok, publish, report } from './support.js';

const server = setUpTestServer();
let operator, ann, ben;

beforeEach(async () => {
  operator = await server.makeUser({ isOperator: true });
  [ann, ben] = await makeUsers(server, 2);
});

const queued = async ({ id }) =>
  (await ok(operator.get('/admin/reports'))).items.filter(({ targetId }) => targetId === id);

const review = (kind, { id }, outcome) =>
  operator.post('/admin/reports/review', { kind, targetId: id, outcome });

test('a reported work stays until review, and is then hidden everywhere', async () => {
  const mei = await server.makeUser({ isArtist: true });
  const work = await publish(mei, { caption: 'Buy now' });
  await ok(mei.put(`/works/${work.id}/pin`, { pinned: true }));
  await ok(follow(ann, mei));
  for (const reporter of [ann, ann, ben]) {
    await report(reporter, 'work', work, { note: 'An advert' }).expect(204);
  }
  await server.guest.get(`/works/${work.id}`).expect(200);
  expect(await queued(work)).toMatchObject([
    {
      kind: 'work',
      text: 'Buy now',
      pictureUrl: work.picture.url,
      author: { id: mei.id },
      reportCount: 2,
      reports: [ann, ben].map(({ id }) => ({
        reason: 'spam',
        note: 'An advert',
        reporter: { id },
      })),
    },
  ]);

  await review('work', work, 'hidden').expect(204);

  expect(await queued(work)).toEqual([]);
  for (const path of ['/feed/latest', '/feed/following', `/people/${mei.id}/works`]) {
    expect(await idsAt(ann, path)).not.toContain(work.id);
  }
  expect(await ok(ann.get(`/people/${mei.id}`))).toMatchObject({ workCount: 0, portfolio: [] });
  for (const part of ['', '/pattern', '/comments']) {
    await ann.get(`/works/${work.id}${part}`).expect(404);
  }
  await ann.get(work.picture.url).expect(404);
  await ann.post('/like', { workId: work.id }).expect(404);
  await mei.patch(`/works/${work.id}`, { caption: 'Back again' }).expect(404);
});

test('a hidden comment leaves the list and the count, also if its author then deletes it', async () => {
  const work = await publish(ann);
  const kind = await comment(ann, work);
  const rude = await comment(ben, work, 'Ugly');
  await report(ann, 'comment', rude).expect(204);
  expect(await queued(rude)).toMatchObject([{ text: 'Ugly', workId: work.id }]);
  await review('comment', rude, 'hidden').expect(204);
  expect(await idsAt(ben, `/works/${work.id}/comments`)).toEqual([kind.id]);
  await ben.delete(`/comments/${rude.id}`).expect(204);
  expect((await ok(ben.get(`/works/${work.id}`))).commentCount).toBe(1);
});

test('a hidden request leaves the board', async () => {
  const request = await server.context.db.one(
    `INSERT INTO requests (client_id, title, description, width_beads, budget_fen, deadline, created_at)
     VALUES ($1, 'Loans', 'Call me', 29, 5000, '2999-01-01', now()) RETURNING id`,
    [ben.id],
  );
  await report(ann, 'request', request).expect(204);
  expect(await queued(request)).toMatchObject([{ title: 'Loans', author: { id: ben.id } }]);
  expect(await idsAt(ann, '/requests')).toEqual([request.id]);
  await review('request', request, 'hidden').expect(204);
  expect(await idsAt(ann, '/requests')).toEqual([]);
});

test('a hidden profile loses its name and bio', async () => {
  const spammer = await server.makeUser({ displayName: 'Cheap watches', bio: 'Visit my shop' });
  await report(ann, 'profile', spammer).expect(204);
  await review('profile', spammer, 'hidden').expect(204);
  expect((await ann.get(`/people/${spammer.id}`).expect(200)).text).not.toMatch(/watches|shop/);
});

test('a kept work stays, and a second reviewer learns that it is settled', async () => {
  const work = await publish(ann);
  await report(ben, 'work', work).expect(204);
  await review('work', work, 'kept').expect(204);
  expect(await errorOf(review('work', work, 'hidden'))).toEqual([409, 'admin.alreadyReviewed']);
  await ben.get(`/works/${work.id}`).expect(200);
});

test("only another person's existing content can be reported or await review", async () => {
  const work = await publish(ann);
  expect(await errorOf(report(ann, 'work', work))).toEqual([400, 'community.notYourself']);
  await report(ben, 'comment', work).expect(404);
  await report(ben, 'work', work).expect(204);
  await ann.delete(`/works/${work.id}`).expect(204);
  expect(await queued(work)).toEqual([]);
});

test('an applicant who was declined can apply again and become an artist', async () => {
  const work = await publish(ann);
  const apply = () => ann.post('/artist-application', { statement: 'I make coasters' });
  const decide = ({ application }, fields) =>
    operator.patch(`/admin/applications/${application.id}`, fields);

  const first = await ok(apply());
  expect(await errorOf(apply())).toEqual([409, 'community.alreadyApplied']);
  expect((await ok(operator.get('/admin/applications'))).items).toMatchObject([
    { statement: 'I make coasters', applicant: { id: ann.id }, pictureUrls: [work.picture.url] },
  ]);
  const refusal = { status: 'declined', reply: 'Show us more' };
  await decide(first, refusal).expect(204);
  expect(await ok(ann.get('/artist-application'))).toMatchObject({ application: refusal });
  await decide(first, { status: 'approved' }).expect(409);

  await decide(await ok(apply()), { status: 'approved' }).expect(204);
  expect((await ok(ben.get(`/works/${work.id}`))).author.isArtist).toBe(true);
  expect(await errorOf(apply())).toEqual([409, 'community.alreadyArtist']);
});

test('the operator reads feedback, signed or not', async () => {
  await ann.post('/feedback', { text: 'More palettes', appVersion: '1.0.0' });
  await server.guest.post('/feedback', { text: 'Thanks', appVersion: '1.0.0' });
  expect((await ok(operator.get('/admin/feedback'))).items).toMatchObject([
    { text: 'Thanks', author: null },
    { text: 'More palettes', appVersion: '1.0.0', author: { id: ann.id } },
  ]);
});

test('the command makes and unmakes an operator', async () => {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  const run = (...words) =>
    promisify(execFile)(process.execPath, ['backend/makeOperator.js', ...words], { env });

  await run(ann.email.toUpperCase());
  await ann.get('/admin/reports').expect(200);
  await run('--revoke', ann.email);
  await ann.get('/admin/reports').expect(403);
  await expect(run('nobody@example.com')).rejects.toThrow('Sign in with it once first');
});
