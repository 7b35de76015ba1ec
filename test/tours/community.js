// The feed, a work, profiles, publishing, reporting and the operator's desk.
import { samplePattern } from '../../dev/samples/patterns.js';
import { samplePicture } from '../../dev/samples/pictures.js';
import { chooseFile, openTab, tap } from '../e2e/support/app.js';
import { named, publishSample } from '../e2e/support/community.js';
import { makeUser, signIn } from '../support/accounts.js';

async function browse({ page, t, open, shot }) {
  await open({ patterns: ['whale', 'cactus', 'sunset'].map(samplePattern) });
  await openTab(page, t('common.tabs.community'));
  await named(page, 'button', 'Lucky cat').waitFor();
  await shot('feed');
  await named(page, 'button', 'Lucky cat').tap();
  await shot('work');
  await tap(page, t('community.work.enlarge'));
  await shot('close-up');
  await tap(page, t('common.back'));
  await tap(page, t('common.more'));
  await shot('work-menu');
  await tap(page, t('common.close'));
  await page.getByText('Which yellow').scrollIntoViewIfNeeded();
  await shot('comments');
  await named(page, 'link', 'Mei').tap();
  await shot('artist');
  await named(page, 'button', t('community.people.followers.name')).tap();
  await shot('followers');
  for (let depth = 3; depth > 0; depth--) await tap(page, t('common.back'));
  await named(page, 'radio', t('community.feed.following.name')).tap();
  await shot('following-signed-out');

  await tap(page, t('community.publish.action'));
  await shot('choose');
  await tap(page, 'Little whale');
  await shot('publish');
  await named(page, 'radio', t('community.publish.kinds.photo')).tap();
  await tap(page, t('community.publish.addPhoto'));
  const photo = { name: 'whale.jpg', mimeType: 'image/jpeg', buffer: await samplePicture('whale') };
  await chooseFile(page, t('pictures.gallery'), photo);
  await named(page, 'button', t('community.publish.changePhoto')).waitFor();
  await shot('publish-photo');
}

async function takePart({ page, t, open, shot }) {
  const user = await makeUser({ displayName: 'Nora', bio: 'Magnets, mostly.', isOperator: true });
  await publishSample(user, 'rainbow', { paper: 'sky', allowImport: false });
  const visit = async (key, name) => {
    await named(page, 'button', t(key)).tap();
    await shot(name);
    await tap(page, t('common.back'));
  };
  await signIn(page, user, { open });
  await openTab(page, t('common.tabs.community'));
  await named(page, 'button', 'Lucky cat').tap();
  await tap(page, t('common.more'));
  await visit('community.report.title', 'report');
  await tap(page, t('common.back'));

  await named(page, 'button', 'Nora').tap();
  await shot('own-work');
  await tap(page, t('common.more'));
  await visit('community.work.editCaption', 'caption');
  await named(page, 'link', 'Nora').tap();
  await shot('own-profile');
  await visit('community.artist.apply', 'apply');
  for (let depth = 2; depth > 0; depth--) await tap(page, t('common.back'));
  await named(page, 'radio', t('community.feed.following.name')).tap();
  await shot('following-empty');

  await openTab(page, t('common.tabs.me'));
  await visit('account.blockedPeople', 'blocked');
  await named(page, 'button', t('account.admin')).tap();
  await shot('admin');
  for (const queue of ['reports', 'applications', 'feedback']) {
    await visit(`admin.${queue}.title`, `admin-${queue}`);
  }
  await user.api.delete('/account');
}

export default async function tour(tools) {
  await browse(tools);
  await takePart(tools);
}
