// Turns pasted share text into the post's first picture.
import { findPostLink, MAX_SHARE_TEXT_LENGTH } from '../../../core/share/postLink.js';
import { Refusal } from '../../Refusal.js';
import { cleanPicture } from '../media/index.js';
import { fetchPostPicture } from './fetchPostPicture.js';

async function readPicture({ gateways, settings }, text) {
  const link = text.length <= MAX_SHARE_TEXT_LENGTH && findPostLink(text);
  if (!link) throw new Error('The text holds no post link');
  const signal = AbortSignal.timeout(settings.linkImportMs);
  return cleanPicture(await fetchPostPicture({ webFetch: gateways.webFetch, signal }, link));
}

/** The platform does not say whether a post is private, gone or withheld, so all failures are one. */
export async function importLink(ctx, text) {
  try {
    const { bytes, ...facts } = await readPicture(ctx, text);
    return { ...facts, base64: bytes.toString('base64') };
  } catch (cause) {
    // The link itself stays out of the log: it identifies whoever shared it.
    ctx.log.info({ reason: cause.message }, 'Could not import a link');
    throw new Refusal(422, 'share.linkUnreadable', {}, { cause });
  }
}
