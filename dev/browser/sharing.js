// A browser has no share sheet and no folder to pick, so exported files are downloaded.
const KEEP_MS = 60_000;
// Chromium drops downloads that follow each other too fast.
const PAUSE_MS = 120;

function download({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

export const sharing = {
  share: async (file) => download(file),
  async save(files) {
    for (const file of files) {
      download(file);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
    return true;
  },
};
