// Sends every route that takes a body odd values in each of its fields.
import { createLog } from '../createLog.js';
import { requestOf, TABLES } from './access/index.js';
import { setUpTestServer } from './support/testServer.js';

const ODD_VALUES = [
  undefined,
  null,
  true,
  -1.5,
  2 ** 53 - 1,
  '\0\ud83d',
  'constructor',
  [[]],
  { toString: 1 },
];

/** Copies of a value, each with one part replaced. */
function spoiled(value) {
  if (!value || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, part]) =>
    [...ODD_VALUES, ...spoiled(part)].map((odd) =>
      Object.assign(structuredClone(value), { [key]: odd }),
    ),
  );
}

const server = setUpTestServer({ log: createLog('silent') });

test.each(Object.entries(TABLES))(
  '%s: no input is answered as a fault of the server',
  async (_, { arrange, routes }) => {
    const owner = await server.makeUser({ isOperator: true });
    const things = await arrange?.(server, owner);
    const faults = [];
    for (const [route, entry] of Object.entries(routes).filter(([, { body }]) => body)) {
      const { method, address, body } = requestOf(route, entry, things);
      for (const odd of [undefined, [], ...spoiled(body)]) {
        const send = () => owner[method](address, odd);
        let { status } = await send();
        if (status === 429)
          ({ status } = await server.context.db.run('DELETE FROM rate_limits').then(send));
        if (status >= 500) faults.push(`${route} ${JSON.stringify(odd)}`);
      }
    }
    expect(faults).toEqual([]);
  },
);
