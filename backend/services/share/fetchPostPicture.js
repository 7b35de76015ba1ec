// Downloads the first picture of a public post, asking only the platform's own hosts.
import { parsePictureLink, parsePostLink } from '../../../core/share/postLink.js';
import { firstPictureAddress } from './postPage.js';

const MAX_HOPS = 6;
const MAX_PAGE_BYTES = 4 * 1024 * 1024;
const MAX_PICTURE_BYTES = 15 * 1024 * 1024;
const REDIRECTS = [301, 302, 303, 307, 308];
const HEADERS = {
  'User-Agent': 'Mozilla/5.0 (compatible; Beadlark/1.0)',
  Accept: 'text/html,image/webp,image/jpeg,image/png',
};

async function readBody(response, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > maxBytes) throw new Error(`The answer is over ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Follows redirects one at a time. `allow` gives the address to ask for, or nothing to refuse it. */
async function download({ webFetch, signal }, firstAddress, { allow, maxBytes }) {
  let address = firstAddress;
  for (let hop = 0; hop < MAX_HOPS; hop++) {
    const url = allow(address);
    if (!url) throw new Error('Led to an address that is no post and no picture of one');
    const response = await webFetch(url, { redirect: 'manual', headers: HEADERS, signal });
    if (response.status === 200) return { url, body: await readBody(response, maxBytes) };
    await response.body?.cancel();
    const location = REDIRECTS.includes(response.status) && response.headers.get('location');
    if (!location) throw new Error(`Refused with status ${response.status}`);
    address = new URL(location, url).href;
  }
  throw new Error('Too many redirects');
}

/** The picture's bytes. Sign-in walls and captchas are redirects away from the post, so they throw. */
export async function fetchPostPicture(transport, link) {
  const page = await download(transport, link.url, {
    allow: (address) => parsePostLink(address)?.url,
    maxBytes: MAX_PAGE_BYTES,
  });
  const { postId } = parsePostLink(page.url);
  const pictureAddress = postId && firstPictureAddress(page.body.toString(), postId);
  if (!pictureAddress) throw new Error('The page shows no post');
  const picture = await download(transport, pictureAddress, {
    allow: parsePictureLink,
    maxBytes: MAX_PICTURE_BYTES,
  });
  return picture.body;
}
