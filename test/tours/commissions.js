// The board, a request through its statuses, the chat, earnings and a dispute.
import { button, chooseFile, openTab, tap } from '../e2e/support/app.js';
import {
  chooseList,
  makeCommission,
  openRequest,
  pictureFile,
} from '../e2e/support/commissions.js';
import { makeUser, signIn } from '../support/accounts.js';

async function arrange() {
  const ann = await makeUser({ displayName: 'Ann Lin' });
  const mei = await makeUser({ displayName: '小梅 Mei', isArtist: true });
  const upload = async (user, name) => (await user.api.upload((await pictureFile(name)).buffer)).id;
  const make = async (status, client, maker, title, picture) =>
    makeCommission(status, { client, maker, title, imageIds: [await upload(client, picture)] });

  const disputed = await make('shipped', ann, mei, 'Whale for the bathroom', 'whale');
  await ann.api.patch(disputed.path, { status: 'disputed', note: 'The tail arrived broken off.' });
  await make('completed', mei, ann, 'Watermelon coasters', 'watermelon');
  const working = await make('in_progress', mei, ann, 'Penguin keyring', 'penguin');
  const shipped = await make('shipped', ann, mei, 'Portrait of my shiba', 'shiba');
  const open = await make('open', ann, mei, 'Frog for a pencil case', 'frog');

  const say = (user, text, imageId) =>
    user.api.post(`${shipped.thread}/messages`, { text, imageId });
  await say(mei, 'What a face! Matte or glossy?');
  await ann.api.put(`${shipped.thread}/read`, { number: 1 });
  await say(ann, 'Matte, please. And could you keep the little eyebrows?');
  await say(mei, 'Of course. Here he is, just off the iron.', await upload(mei, 'shiba'));
  return { ann, disputed, working, shipped, open };
}

export default async function tour({ page, t, open, shot }) {
  const { ann, ...jobs } = await arrange();
  const back = () => tap(page, t('common.back'));
  const close = () => tap(page, t('common.close'));

  await signIn(page, ann, { open });
  await openTab(page, t('common.tabs.orders'));
  await shot('board');
  await openRequest(page, 'Three cactus fridge magnets');
  await shot('request');
  await tap(page, t('commissions.bid.place'));
  await shot('bid');
  await close();
  await back();

  await chooseList(page, t('commissions.lists.mine.name'));
  await shot('mine');
  await openRequest(page, jobs.open.title);
  await shot('bids');
  await tap(page, t('commissions.accept'));
  await tap(page, t('commissions.acceptConfirm'));
  await shot('awarded');
  await back();
  await openRequest(page, jobs.shipped.title);
  await shot('shipped');
  await tap(page, t('commissions.newMessages', { count: 1 }));
  await shot('chat');
  await back();
  await tap(page, t('common.more'));
  await tap(page, t('commissions.dispute.open'));
  await button(page, t('commissions.dispute.submit')).waitFor();
  await shot('dispute');
  await close();
  await back();

  await chooseList(page, t('commissions.lists.jobs.name'));
  await openRequest(page, jobs.working.title);
  await shot('job');
  await back();
  await tap(page, t('account.earnings'));
  await shot('earnings');
  await back();

  await tap(page, t('commissions.post'));
  await tap(page, t('shop.addPicture'));
  await chooseFile(page, t('pictures.gallery'), await pictureFile('panda'));
  await button(page, t('shop.picture', { number: 1, total: 1 })).waitFor();
  await shot('post');
  await page.getByRole('button', { name: t('commissions.form.deadline') }).tap();
  await shot('calendar');

  await signIn(page, await makeUser({ isOperator: true }), { open });
  await openTab(page, t('common.tabs.me'));
  await tap(page, t('account.admin'));
  await page.getByRole('button', { name: t('commissions.dispute.list') }).tap();
  await shot('disputes');
  await openRequest(page, jobs.disputed.title);
  await shot('ruling');
}
