// Loads an underlay's file: an image for the canvas and, once it is shown, pixels for tracing.
import { useEffect, useState } from 'react';
import { device } from '../../../../services/device.js';
import { loadImage, pixelsOf } from '../../../../services/pictures/pixels.js';

// A pattern from the cloud arrives before its picture does.
const LOOK_AGAIN_MS = 2000;

/** Gives `{ image, pixels, missing }`, none of them set while it loads. */
export function useUnderlayPicture(file, visible) {
  const [loaded, setLoaded] = useState({});
  const { image, pixels, missing } = loaded.file === file ? loaded : {};

  useEffect(() => {
    if (!file) return;
    let wanted = true;
    let timer;
    const settle = (found) =>
      wanted &&
      setLoaded((last) =>
        !found && last.missing && last.file === file
          ? last
          : { file, image: found, missing: !found },
      );
    async function find() {
      const uri = await device.files.uriOf(file);
      if (!uri && wanted) timer = setTimeout(look, LOOK_AGAIN_MS);
      return uri && loadImage(uri);
    }
    const look = () => find().then(settle, () => settle(null));
    look();
    return () => {
      wanted = false;
      clearTimeout(timer);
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
