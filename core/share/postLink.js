// Xiaohongshu's addresses: finding one in pasted text, and telling posts and pictures from the rest.

const SHORT_HOSTS = ['xhslink.com', 'xhslink.cn', 'r.rednote.com'];
const POST_HOSTS = ['xiaohongshu.com', 'rednote.com'];
const PICTURE_HOST = /^(?:(?:[a-z\d-]+\.)+(?:xhscdn|rednotecdn)\.com|ci\.xiaohongshu\.com)$/;

const SHORT_PATH = /^(?:\/[\w-]+){1,3}\/?$/;
const POST_PATH = /^\/(?:explore|discovery\/item|user\/profile\/[\da-f]{24})\/([\da-f]{24})\/?$/i;

// A plain host only: one with a port or a user name does not match.
const ADDRESS = /^(?:(?:https?:)?\/\/)?([a-z\d.-]+)(\/[^?#\\]*)(\?[^#]*)?(?:#.*)?$/i;
// The app's share text puts a full-width comma straight after the link.
const LINK_BOUNDARY = /[^!-~]|["'<>()[\]]|(?=https?:\/\/)/i;
const CLOSING_PUNCTUATION = /[.,;:!?~]{1,3}$/;

export const MAX_SHARE_TEXT_LENGTH = 4000;

function parseAddress(text) {
  const match = ADDRESS.exec(text);
  if (!match) return null;
  const [, typedHost, path, query = ''] = match;
  const host = typedHost.toLowerCase();
  return { site: host.replace(/^www\./, ''), path, url: `https://${host}${path}${query}` };
}

/** `{ url, postId }` for a post, `{ url }` for a short link, null for anything else. */
export function parsePostLink(text) {
  const { site, path, url } = parseAddress(text) ?? {};
  if (SHORT_HOSTS.includes(site) && SHORT_PATH.test(path)) return { url };
  const postId = POST_HOSTS.includes(site) && POST_PATH.exec(path)?.[1].toLowerCase();
  return postId ? { url, postId } : null;
}

/** The first post link in whatever was pasted, or null. */
export function findPostLink(shareText) {
  for (const word of shareText.split(LINK_BOUNDARY)) {
    const link = parsePostLink(word.replace(CLOSING_PUNCTUATION, ''));
    if (link) return link;
  }
  return null;
}

/** The address over https if it is on one of the platform's picture hosts, or null. */
export function parsePictureLink(text) {
  const address = parseAddress(text);
  return address && PICTURE_HOST.test(address.site) ? address.url : null;
}
