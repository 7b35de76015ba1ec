// Moves underlay pictures to and from the server.
import { awaitsUpload, withSync } from '../../../core/sync/localChanges.js';

export function createPictureExchange({ shelf, files, server }) {
  const listTraced = shelf.filtered(({ underlay }) => underlay);
  const attempts = new Map();
  let present = new Set();

  const notePicture = (id, picture) =>
    shelf.recordOf(id) && shelf.commit([[id, withSync(shelf.recordOf(id), { picture })]]);

  async function upload({ id, underlay: { file } }) {
    // A duplicated pattern shares its picture with the original.
    const twin = listTraced().find(
      ({ sync }) => sync.picture?.file === file && !('underlay' in sync.changedAt),
    );
    if (twin) return notePicture(id, twin.sync.picture);
    const uri = await files.uriOf(file);
    if (uri) return notePicture(id, { file, mediaId: (await server.upload(uri)).id });
    // With its file gone and no copy on the server, the underlay can never be shown again.
    const pattern = shelf.getState().patterns[id];
    return pattern?.underlay?.file === file && shelf.save({ ...pattern, underlay: null });
  }

  async function download({ sync: { picture } }) {
    await files.write(picture.file, await server.download(picture.mediaId));
  }

  // Listing files blocks a phone's JavaScript thread, perhaps in the middle of a stroke. A file
  // stays for as long as a pattern names it, so only an unfamiliar name calls for a new listing.
  async function notePresent(names) {
    const listed = names.every((name) => present.has(name)) ? present : new Set(await files.list());
    present = new Set(names.filter((name) => listed.has(name)));
  }

  return {
    /** Newest first, but a picture that has failed goes behind the others. */
    async listWaiting() {
      const traced = listTraced();
      await notePresent(traced.map(({ underlay }) => underlay.file));
      const tries = ({ underlay }) => attempts.get(underlay.file) ?? 0;
      return traced
        .filter((record) => awaitsUpload(record) || !present.has(record.underlay.file))
        .sort((a, b) => tries(a) - tries(b) || b.updatedAt - a.updatedAt);
    },

    move(record) {
      const { file } = record.underlay;
      attempts.set(file, (attempts.get(file) ?? 0) + 1);
      return awaitsUpload(record) ? upload(record) : download(record);
    },
  };
}
