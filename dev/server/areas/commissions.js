// Sample commissions, each taken to its status by the real services.
import { addDays, localDay } from '../../../core/commissions/days.js';
import { USUAL_PATH } from '../../../core/commissions/states.js';
import { placeBid } from '../../../backend/services/commissions/bids.js';
import { sendMessage } from '../../../backend/services/commissions/chat.js';
import { moveRequest, saveDeliveryAddress } from '../../../backend/services/commissions/moves.js';
import { postRequest } from '../../../backend/services/commissions/requests.js';
import { storeMedia } from '../../../backend/services/media/index.js';
import { startPayment } from '../../../backend/services/payments/trades.js';
import { ADDRESS, TRACKING } from '../../goods/parcel.js';
import { samplePicture } from '../../samples/pictures.js';
import { SAMPLE_REQUESTS } from '../commissions/samples.js';

async function advance(ctx, { requestId, client, maker, bid }, lastStatus, pay) {
  const move = (user, status, more) => moveRequest(ctx, user, { requestId, status, ...more });
  const steps = {
    awarded: () => move(client, 'awarded', { bidId: bid.id, priceFen: bid.priceFen }),
    async paid() {
      const address = { ...ADDRESS, name: client.displayName };
      await saveDeliveryAddress(ctx, client, { requestId, address });
      const payment = await startPayment(ctx, { kind: 'commission', id: requestId }, client.id);
      await pay(payment.orderString);
    },
    in_progress: () => move(maker, 'in_progress'),
    shipped: () => move(maker, 'shipped', { tracking: TRACKING }),
    completed: () => move(client, 'completed'),
  };
  for (const status of USUAL_PATH.slice(1, USUAL_PATH.indexOf(lastStatus) + 1))
    await steps[status]();
}

async function seed(ctx, people, standIns) {
  const upload = async (owner, name) =>
    name && (await storeMedia(ctx, owner.id, await samplePicture(name, { aspect: 1 }))).id;

  for (const [index, sample] of SAMPLE_REQUESTS.entries()) {
    const { status = 'open', chat = [], picture, dispute } = sample;
    const client = people[sample.client];
    const requestId = await postRequest(ctx, client, {
      ...sample,
      budgetFen: sample.budget * 100,
      deadline: addDays(localDay(), 20 + 6 * index),
      imageIds: picture ? [await upload(client, picture)] : [],
    });

    const bids = [];
    for (const { maker, price, ...terms } of sample.bids) {
      bids.push(await placeBid(ctx, people[maker], { requestId, priceFen: price * 100, ...terms }));
    }
    const [bid] = bids;
    const maker = people[sample.bids[0]?.maker];
    await advance(ctx, { requestId, client, maker, bid }, status, standIns.payments.pay);

    for (const [name, text, photo] of chat) {
      const imageId = await upload(people[name], photo);
      await sendMessage(ctx, people[name], { threadId: bid.id, text, imageId });
    }
    if (dispute) await moveRequest(ctx, client, { requestId, status: 'disputed', note: dispute });
  }
}

export const commissionsDev = { seed };
