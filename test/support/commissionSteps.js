// Takes a commission along its usual path through the API, for server and browser tests alike.
import { addDays, localDay } from '../../core/commissions/days.js';
import { USUAL_PATH } from '../../core/commissions/states.js';
import { TRACKING } from '../../dev/goods/parcel.js';

export const PRICE_FEN = 12_850;

export const requestFor = (now = new Date()) => ({
  title: 'Portrait of my shiba',
  description: 'About 20 cm wide, ironed flat.',
  widthBeads: 58,
  budgetFen: 15_000,
  deadline: addDays(localDay(now), 30),
});

/** `call(user, method, path, body)` gives an answer's body, and `pay(orderString)` pays it. */
export async function walkCommission({ client, maker, call, pay, request }, lastStatus) {
  const { id } = await call(client, 'post', '/requests', request);
  const path = `/requests/${id}`;
  const terms = { priceFen: PRICE_FEN, days: 7 };
  const bid = await call(maker, 'post', '/bids', { requestId: id, ...terms, note: 'Happy to!' });
  const payable = { kind: 'commission', id };

  const steps = {
    awarded: (status) => call(client, 'patch', path, { status, bidId: bid.id, ...terms }),
    paid: async () => pay((await call(client, 'post', '/payments', payable)).orderString),
    in_progress: (status) => call(maker, 'patch', path, { status }),
    shipped: (status) => call(maker, 'patch', path, { status, tracking: TRACKING }),
    completed: (status) => call(client, 'patch', path, { status }),
  };
  for (const status of USUAL_PATH.slice(1, USUAL_PATH.indexOf(lastStatus) + 1)) {
    await steps[status](status);
  }
  return { id, path, payable, client, maker, bid, thread: `/threads/${bid.id}` };
}
