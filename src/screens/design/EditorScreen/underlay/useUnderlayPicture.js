// Loads an underlay's file: an image for the canvas and, once it is shown, pixels for tracing.
import { useEffect, useState } from 'react';
import { device } from '../../../../services/device.js';
import { loadImage, pixelsOf } from '../../../../services/pictures/pixels.js';
import { useLastSync } from '../../../../stores/syncStore.js';

async function loadKept(file) {
  const uri = await device.files.uriOf(file);
  return uri && loadImage(uri);
}

/** Gives `{ image, pixels, missing }`, none of them set while it loads. */
export function useUnderlayPicture(file, visible) {
  const [loaded, setLoaded] = useState({});
  const { image, pixels, missing } = loaded.file === file ? loaded : {};

  useEffect(() => {
    if (!file) return;
    let isSought = true;
    async function look() {
      const found = await loadKept(file).catch(() => null);
      if (!isSought) return;
      isSought = !found;
      setLoaded({ file, image: found, missing: !found });
    }
    look();
    // A pattern from the cloud arrives before its picture does.
    const stopListening = useLastSync.subscribe(() => isSought && look());
    return () => {
      isSought = false;
      stopListening();
    };
  }, [file]);

  // Decoding takes tens of milliseconds, so it holds up neither the opening nor the first stroke.
  useEffect(() => {
    if (!image || pixels || !visible) return;
    const timer = setTimeout(() => {
      const read = pixelsOf(image);
      setLoaded(read.data ? { file, image, pixels: read } : { file, missing: true });
    });
    return () => clearTimeout(timer);
  }, [file, image, pixels, visible]);

  return { image, pixels, missing };
}
