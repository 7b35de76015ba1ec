// Commissions made through the API, and the way to one on the screen.
import { samplePicture } from '../../../dev/samples/pictures.js';
import { apiOf, makeUser } from '../../support/accounts.js';
import { requestFor, walkCommission } from '../../support/commissionSteps.js';

export async function makeCommission(status, given = {}) {
  const {
    client = await makeUser({ displayName: 'Ann Lin' }),
    maker = await makeUser({ displayName: 'Mei Chen', isArtist: true }),
    ...changes
  } = given;
  const steps = {
    client,
    maker,
    request: { ...requestFor(), ...changes },
    call: (user, method, ...rest) => user.api[method](...rest),
    pay: (orderString) => apiOf().post('/dev/alipay/pay', { orderString }),
  };
  return { ...(await walkCommission(steps, status)), title: steps.request.title };
}

export const openRequest = (page, title) =>
  page.getByRole('button').filter({ hasText: title }).first().tap();

export const chooseList = (page, name) => page.getByRole('radio', { name, exact: true }).tap();

export const pictureFile = async (name) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await samplePicture(name, { aspect: 1 }),
});
