// Link import against the in-memory stand-in: the page shapes, the refusals and the caps.
import { once } from 'node:events';

import sharp from 'sharp';

import { desktopPage, redirectTo } from '../../dev/server/standIns/xiaohongshu.js';
import { plainPicture, setUpTestServer } from './support/testServer.js';

const ID = 'aaaaaaaaaaaaaaaaaaaaaaa1';
const SHORT = 'https://xhslink.cn/o/2Ab3dEf6hIj';
const POST = `https://www.xiaohongshu.com/explore/${ID}?xsec_token=AB_-0=&xsec_source=app_share`;
const PICTURE = 'https://sns-web-i10.rednotecdn.com/202701010000/0/key!nd_dft_wlteh_webp_3?a=1&b=2';
const ELSEWHERE = 'https://elsewhere.example/picture';

const server = setUpTestServer();
let site;

const html = (text) => () => new Response(text);
const status = (code) => () => new Response('', { status: code });
const state = (value) =>
  html(`<script>window.__INITIAL_STATE__=${JSON.stringify(value)};</script>`);
const ogImage = (attribute, url) =>
  html(`<meta ${attribute}="og:image" content="${url.replace('&', '&amp;')}">`);
const endless = () =>
  new Response(new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(2 ** 20)) }));

const importLink = (text = `小猫 😆 ${SHORT}，复制本条信息`) =>
  server.guest.post('/import/link', { text });

async function expectRefusal(text) {
  const { body } = await importLink(text).expect(422);
  expect(body.error.code).toBe('share.linkUnreadable');
}

beforeEach(() => {
  ({ site } = server.standIns.share);
  site.asked.length = 0;
  server.context.settings.linkImportMs = 30_000;
  site.serve(SHORT, redirectTo(POST));
  site.serve(POST, html(desktopPage(ID, [PICTURE.replace('https', 'http'), ELSEWHERE])));
  site.serve(PICTURE, async () => new Response(await plainPicture(30, 40).webp().toBuffer()));
});

test('the whole share text gives the first picture, fetched over https with the token kept', async () => {
  const { body } = await importLink().expect(200);
  expect(body).toMatchObject({ type: 'image/jpeg', width: 30, height: 40 });
  const decoded = await sharp(Buffer.from(body.base64, 'base64')).metadata();
  expect(decoded).toMatchObject({ format: 'jpeg', width: 30 });
  expect(site.asked).toEqual([SHORT, POST, PICTURE]);
});

test.each([
  [
    'the mobile layout',
    state({ noteData: { data: { noteData: { imageList: [{ url: PICTURE }] } } } }),
  ],
  [
    'a video’s cover',
    state({
      note: {
        noteDetailMap: { [ID]: { note: { type: 'video', imageList: [{ urlDefault: PICTURE }] } } },
      },
    }),
  ],
  ['metadata by name', ogImage('name', PICTURE)],
  ['metadata by property', ogImage('property', PICTURE)],
])('finds the picture in %s', async (_, page) => {
  site.serve(POST, page);
  expect((await importLink(POST).expect(200)).body.width).toBe(30);
});

test.each([
  ['a sign-in wall', POST, redirectTo('/login?redirectPath=x')],
  ['a captcha', POST, redirectTo('/website-login/captcha?verifyBiz=461')],
  ['a blocked request', POST, redirectTo('/404/sec_abc')],
  ['a post that is gone', POST, redirectTo('/404?error_code=300031')],
  ['a redirect to the feed', POST, redirectTo(`/explore?target_note_id=${ID}`)],
  ['a short link to the home page', SHORT, redirectTo('https://www.xiaohongshu.com/')],
  ['a short link that leads nowhere', SHORT, ogImage('name', PICTURE)],
  ['a withheld post', POST, state({ note: { noteDetailMap: { [ID]: { note: {} } } } })],
  ['a page with only another post', POST, html(desktopPage('b'.repeat(24), [PICTURE]))],
  ['the site’s logo', POST, ogImage('name', 'https://picasso-static.xiaohongshu.com/logo.png')],
  ['a state that is cut short', POST, html('<script>window.__INITIAL_STATE__={"a":"b')],
  ...[403, 429, 461, 471, 500].map((code) => [`status ${code}`, POST, status(code)]),
  ['a redirect to another host', SHORT, redirectTo(ELSEWHERE)],
  ['a picture on another host', POST, html(desktopPage(ID, [ELSEWHERE]))],
  ['a picture that redirects to another host', PICTURE, redirectTo(ELSEWHERE)],
  ['a redirect loop', POST, redirectTo(SHORT)],
  ['an endless page', POST, endless],
  ['an endless picture', PICTURE, endless],
  ['a picture that is no picture', PICTURE, html('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a failed connection', SHORT, () => Promise.reject(new TypeError('fetch failed'))],
])('%s is refused, and no other address is asked', async (_, url, answer) => {
  site.serve(url, answer);
  await expectRefusal();
  expect([SHORT, POST, PICTURE]).toEqual(expect.arrayContaining(site.asked));
  expect(site.asked.length).toBeLessThanOrEqual(6);
});

test('a site that never answers is given up on', async () => {
  server.context.settings.linkImportMs = 50;
  site.serve(SHORT, ({ signal }) => once(signal, 'abort').then(() => signal.throwIfAborted()));
  await expectRefusal();
});

test('the transport is told to leave redirects to us', async () => {
  let options;
  site.serve(SHORT, (given) => redirectTo(POST)((options = given)));
  await importLink().expect(200);
  expect(options.redirect).toBe('manual');
});

test.each(['', ELSEWHERE, `${'x'.repeat(5000)} ${SHORT}`])(
  'text with no post link within the limit asks nobody (%#)',
  async (text) => {
    await expectRefusal(text);
    expect(site.asked).toEqual([]);
  },
);
