// A stand-in for Xiaohongshu. Its `webFetch` answers from memory and never opens a connection.
import { samplePicture } from '../../samples/pictures.js';

const SAMPLE_POST_ID = '0123456789abcdef01234567';

export const SAMPLE_SHARE_TEXT =
  '拼豆柴犬图纸🐕 新手也能... http://xhslink.com/o/2Shiba6hIj，复制后打开【小红书】查看笔记！';

export const redirectTo = (location) => () =>
  new Response(null, { status: 302, headers: { location } });

/** A desktop page, with the JavaScript oddities that the real one is reported to have. */
export function desktopPage(postId, pictureUrls) {
  const imageList = JSON.stringify(pictureUrls.map((urlDefault) => ({ urlDefault })));
  const post = `{"title":"a:undefined \\"new Map([])\t","imageList":${imageList.replaceAll('/', '\\u002F')}}`;
  const visitor = '{"info":undefined,"seen":new Set([]),"tabs":new Map([])}';
  const state = `{"user":${visitor},"note":{"noteDetailMap":{"${postId}":{"note":${post}}}}}`;
  return `<html><body><script>window.__INITIAL_STATE__=${state}</script></body></html>`;
}

export function createXiaohongshu() {
  const answers = new Map();
  const asked = [];
  const serve = (url, answer) => answers.set(url, answer);

  const post = `https://www.xiaohongshu.com/discovery/item/${SAMPLE_POST_ID}?xsec_token=CBsample%3D`;
  const picture = 'sns-webpic-qc.xhscdn.com/202701010000/0/shiba!nd_dft_wgth_jpg_3';
  serve('https://xhslink.com/o/2Shiba6hIj', redirectTo(post));
  serve(post, () => new Response(desktopPage(SAMPLE_POST_ID, [`http://${picture}`])));
  serve(`https://${picture}`, async () => new Response(await samplePicture('shiba')));

  async function webFetch(url, options) {
    asked.push(url);
    return (answers.get(url) ?? redirectTo('/404?error_code=300031'))(options);
  }

  return { webFetch, serve, asked };
}
