// The community through its screens. Each test has an empty server of its own.
import { toSnapshot } from '../../core/share/snapshot.js';
import { samplePattern } from '../../dev/samples/patterns.js';
import { samplePicture } from '../../dev/samples/pictures.js';
import { signIn, signInByCode } from '../support/accounts.js';
import {
  apiUrl,
  button,
  chooseFile,
  openApp,
  openTab,
  restartApp,
  shownText,
  tap,
} from './support/app.js';
import {
  agree,
  expect,
  field,
  follow,
  heart,
  named,
  publishSample,
  storedText,
  test,
} from './support/community.js';

test('check 8: liking twice raises the count by one and returns it, however quick the taps', async ({
  page,
  ann,
  mei,
}) => {
  const work = await publishSample(mei, 'panda');
  await mei.api.post('/like', { workId: work.id });
  const stored = async () => (await mei.api.get(`/works/${work.id}`)).likeCount;
  await signIn(page, ann);
  await openTab(page, 'Community');
  await expect(heart(page)).toHaveAccessibleName(/, 1 like$/);

  for (const count of [2, 1]) {
    await heart(page).tap();
    await expect(heart(page)).toContainText(`${count}`);
    await expect(heart(page)).toBeChecked({ checked: count === 2 });
    await expect.poll(stored).toBe(count);
  }

  await named(page, 'button', 'Panda').tap();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/like', (route) => held.then(() => route.fallback()));
  for (const count of [2, 1, 2, 1, 2]) {
    await heart(page).tap();
    await expect(heart(page)).toContainText(`${count}`);
  }
  release();
  await expect.poll(stored).toBe(2);
  await tap(page, 'Back');
  await expect(heart(page)).toHaveAccessibleName(/, 2 likes$/);
});

test('a like in the feed asks for sign-in, and then counts', async ({ server, page, ann, mei }) => {
  await Promise.all(['frog', 'whale', 'sunset'].map((name) => publishSample(mei, name)));
  await openApp(page);
  await openTab(page, 'Community');
  await heart(page).tap();
  await signInByCode(page, ann.email, server.url);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/, 1 like$/);
  await expect.poll(async () => (await ann.api.get('/feed/latest')).items[0].liked).toBe(true);
});

test('a reader who is signed out comments after signing in, then follows and imports', async ({
  server,
  page,
  ann,
  mei,
}) => {
  await publishSample(mei, 'frog', { caption: 'Ribbit' });
  await openApp(page);
  await openTab(page, 'Community');
  await named(page, 'button', 'Frog prince').tap();
  await expect(shownText(page, 'Ribbit')).toBeVisible();

  await field(page, 'Add a comment').fill('👍🏽'.repeat(501));
  await tap(page, 'Send');
  await expect(shownText(page, 'Use at most 500 characters.')).toBeVisible();
  await field(page, 'Add a comment').fill('So <b>green</b>');
  await tap(page, 'Send');
  await signInByCode(page, ann.email, server.url);
  await expect(shownText(page, 'So <b>green</b>')).toBeVisible();
  await expect(shownText(page, '1 comment')).toBeVisible();
  await expect(field(page, 'Add a comment')).toHaveValue('');

  await tap(page, 'Options: Comment by Ann');
  await tap(page, 'Delete');
  await agree(page, 'Delete');
  await expect(shownText(page, '0 comments')).toBeVisible();

  await tap(page, 'Follow');
  await expect(button(page, 'Following')).toBeVisible();
  await tap(page, 'Import pattern');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Import pattern')).toBeVisible();
  await tap(page, 'Back');
  await named(page, 'radio', 'Following').tap();
  await expect(named(page, 'button', 'Frog prince by Mei')).toBeVisible();
  await openTab(page, 'Design');
  await expect(button(page, 'Options for Frog prince')).toBeVisible();
});

test('a pattern is published across a sign-in, its caption edited, and the work deleted', async ({
  server,
  page,
  ann,
  mei,
}) => {
  await openApp(page, { patterns: [samplePattern('whale')] });
  await openTab(page, 'Community');
  await button(page, 'Publish').first().tap();
  await tap(page, 'Little whale');
  await named(page, 'radio', 'Finished piece').tap();
  await tap(page, 'Publish');
  await expect(shownText(page, 'Add a photo, or show the pattern instead.')).toBeVisible();
  await tap(page, 'Add a photo');
  const buffer = await samplePicture('whale', { width: 300, aspect: 1 });
  await chooseFile(page, 'Choose from gallery', {
    name: 'whale.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(button(page, 'Change photo')).toBeVisible();
  await field(page, 'Caption').fill('Splash');
  await tap(page, 'Publish');
  await signInByCode(page, ann.email, server.url);
  await agree(page, 'Not now');

  await expect(shownText(page, 'Only you have the pattern.')).toBeVisible();
  expect((await mei.api.get('/feed/latest')).items).toMatchObject([
    { title: 'Little whale', caption: 'Splash', allowImport: false, picture: { width: 300 } },
  ]);

  await tap(page, 'More');
  await tap(page, 'Edit caption');
  await field(page, 'Caption').fill('Splish');
  await tap(page, 'Save');
  await tap(page, 'More');
  await expect(page.getByText('Splish')).toBeVisible();
  await tap(page, 'Delete');
  await agree(page, 'Delete');
  await expect(shownText(page, 'Be the first to publish')).toBeVisible();
});

test('an imported pattern, published from the editor, has the very same beads', async ({
  page,
  ann,
  mei,
}) => {
  const pattern = samplePattern('rainbow');
  await publishSample(mei, 'rainbow');
  await signIn(page, ann);
  await openTab(page, 'Community');
  await named(page, 'button', 'Rainbow').tap();
  await tap(page, 'Import pattern');
  await tap(page, 'Make and share');
  await tap(page, 'Publish');
  await field(page, 'Title').fill('My rainbow');
  await named(page, 'switch', 'Let others import').tap();
  await tap(page, 'Publish');
  await expect(named(page, 'heading', 'My rainbow')).toBeVisible();

  const [work] = (await mei.api.get('/feed/latest')).items;
  expect(await mei.api.get(`/works/${work.id}/pattern`)).toEqual(
    toSnapshot({ ...pattern, title: 'My rainbow' }),
  );
});

test('scrolling reaches the oldest work while others post, and the tab fetches the newest', async ({
  page,
  mei,
}) => {
  const photoId = (await mei.api.upload(await samplePicture('coaster', { width: 80 }))).id;
  const publish = (title) => publishSample(mei, 'coaster', { title, photoId });
  for (let number = 1; number <= 24; number++) await publish(`Coaster ${number}`);
  await openApp(page);
  await openTab(page, 'Community');
  await named(page, 'button', 'Coaster 24').hover();
  await publish('Newcomer');

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(named(page, 'button', 'Coaster 1 by')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(shownText(page, 'Coaster 5')).toHaveCount(1);
  await named(page, 'button', 'Coaster 1 by').tap();
  await field(page, 'Add a comment').waitFor();
  await tap(page, 'Back');
  await expect(named(page, 'button', 'Coaster 1 by')).toBeInViewport();
  await openTab(page, 'Community');
  await expect(named(page, 'button', 'Newcomer')).toBeInViewport();
});

test('a long conversation loads backwards, a new comment comes into view, and the picture zooms', async ({
  page,
  ann,
  mei,
}) => {
  const work = await publishSample(mei, 'sunset');
  for (let number = 1; number <= 22; number++) {
    await mei.api.post(`/works/${work.id}/comments`, { text: `Remark ${number}` });
  }
  await signIn(page, ann);
  await openTab(page, 'Community');
  await named(page, 'button', 'Mountain sunset').tap();
  await tap(page, 'Show earlier comments');
  await expect(shownText(page, 'Remark 1')).toBeVisible();
  await field(page, 'Add a comment').fill('Last word');
  await tap(page, 'Send');
  await expect(shownText(page, '23 comments')).toBeAttached();
  await expect(shownText(page, 'Last word')).toBeInViewport();

  await tap(page, 'Enlarge the picture');
  const width = async () => (await named(page, 'img', 'Mountain sunset').boundingBox()).width;
  const whole = await width();
  await page.mouse.dblclick(150, 400);
  await expect.poll(width).toBeCloseTo(whole * 2.5, 0);
});

test('what was seen stays readable offline after a restart, and nothing typed is lost', async ({
  page,
  ann,
  mei,
}) => {
  const work = await publishSample(mei, 'shiba');
  await mei.api.post(`/works/${work.id}/comments`, { text: 'Woof' });
  await signIn(page, ann);
  await openTab(page, 'Community');
  await named(page, 'button', 'Shiba').tap();
  await expect(shownText(page, 'Woof')).toBeVisible();
  await expect.poll(() => storedText(page, `${ann.id}/cache/queries`)).toContain('Woof');

  await page.route(`${apiUrl()}/**`, (route) => route.abort('internetdisconnected'));
  await restartApp(page);
  await openTab(page, 'Community');
  await expect(shownText(page, "You're offline")).toBeVisible();
  await named(page, 'button', 'Shiba').tap();
  await expect(shownText(page, 'Woof')).toBeVisible();

  await heart(page).tap();
  await expect(page.getByText("You're offline. Try again")).toBeVisible();
  await expect(heart(page)).not.toBeChecked();
  await field(page, 'Add a comment').fill('Good dog');
  await tap(page, 'Send');
  await tap(page, 'Back');
  await agree(page, 'Keep editing');
  await expect(field(page, 'Add a comment')).toHaveValue('Good dog');
});

test('blocking takes a person out of the feeds until it is lifted', async ({ page, ann, mei }) => {
  await publishSample(mei, 'cactus');
  await follow(ann, mei);
  await signIn(page, ann);
  await openTab(page, 'Community');
  await named(page, 'button', 'Cactus').tap();
  await tap(page, 'More');
  await tap(page, 'Block Mei');
  await agree(page, 'Block');
  await expect(shownText(page, 'Be the first to publish')).toBeVisible();

  await openTab(page, 'Me');
  await named(page, 'button', 'Blocked people').tap();
  await tap(page, 'Unblock');
  await expect(shownText(page, 'Nobody here')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Community');
  await named(page, 'button', 'Cactus').tap();
  await expect(button(page, 'Follow')).toBeVisible();
});
