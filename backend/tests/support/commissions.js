// A commission between two new users, at any point of its usual path.
import { requestFor, walkCommission } from '../../../test/support/commissionSteps.js';

export const DISPUTE = { status: 'disputed', note: 'It arrived in pieces.' };

export const bodyOf = async (request) => (await request.expect(200)).body;
export const codeOf = async (request) => (await request).body.error?.code;

export async function makeCommission(server, status, given = {}) {
  const { client = await server.makeUser(), maker = await server.makeUser(), ...changes } = given;
  const steps = {
    client,
    maker,
    request: { ...requestFor(server.clock.now()), ...changes },
    call: (user, method, ...rest) => bodyOf(user[method](...rest)),
    pay: server.standIns.payments.pay,
  };
  const commission = await walkCommission(steps, status);
  return { ...commission, read: (user = client) => bodyOf(user.get(commission.path)) };
}
