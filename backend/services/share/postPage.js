// Finds the address of a post's first picture in the page's HTML.

const STATE_MARKER = 'window.__INITIAL_STATE__=';
// Strings are matched too, so that the same words inside one are left alone.
const STRING_OR_NON_JSON = /"[^"\\]*(?:\\[^][^"\\]*)*"?|undefined|new (?:Map|Set)\(\[\]\)/g;
const CONTROL_CHARACTER = /\p{Cc}/gu;
const META_TAG = /<meta\s[^<>]*>/gi;

// The state is JavaScript from another site: it is rewritten as JSON, and never run.
function readState(html) {
  const start = html.indexOf(STATE_MARKER);
  if (start < 0) return null;
  const json = html
    .slice(start + STATE_MARKER.length, html.indexOf('</script>', start))
    .replace(CONTROL_CHARACTER, ' ')
    .replace(STRING_OR_NON_JSON, (token) => (token[0] === '"' ? token : 'null'));
  try {
    return JSON.parse(json.slice(0, json.lastIndexOf('}') + 1));
  } catch {
    return null;
  }
}

function pictureInState(state, postId) {
  const desktopPost = state?.note?.noteDetailMap?.[postId]?.note;
  const mobilePost = state?.noteData?.data?.noteData;
  const picture = desktopPost?.imageList?.[0] ?? mobilePost?.imageList?.[0];
  return picture?.urlDefault || picture?.url;
}

function pictureInMetadata(html) {
  const tag = html.match(META_TAG)?.find((meta) => /(?:name|property)=["']og:image["']/.test(meta));
  return tag && /content=["']([^"']+)/.exec(tag)?.[1].replaceAll('&amp;', '&');
}

export const firstPictureAddress = (html, postId) =>
  pictureInState(readState(html), postId) || pictureInMetadata(html);
