// Short ways for the community's tests to act through the API.
import { toSnapshot } from '../../../core/share/snapshot.js';

export const SNAPSHOT = toSnapshot({
  title: 'Tiny tile',
  width: 3,
  height: 2,
  paletteId: 'mard-221',
  boardId: 'square-29',
  cells: Uint16Array.of(5, 5, 0, 9, 5, 9),
});

export const ok = async (request) => (await request.expect(200)).body;

export const errorOf = async (request) => {
  const { status, body } = await request;
  return [status, body.error?.code];
};

export const idsAt = async (caller, path) => (await ok(caller.get(path))).items.map(({ id }) => id);

export const makeUsers = (server, length) =>
  Promise.all(Array.from({ length }, () => server.makeUser()));

export const publish = (author, fields) =>
  ok(author.post('/works', { snapshot: SNAPSHOT, allowImport: true, ...fields }));

export const comment = (author, work, text = 'Lovely!') =>
  ok(author.post(`/works/${work.id}/comments`, { text }));

export const follow = (user, other, followed = true) =>
  user.put(`/people/${other.id}/follow`, { followed });

export const block = (user, other, blocked = true) =>
  user.put(`/people/${other.id}/block`, { blocked }).expect(204);

export const report = (user, kind, { id }, fields) =>
  user.post('/reports', { kind, targetId: id, reason: 'spam', ...fields });
