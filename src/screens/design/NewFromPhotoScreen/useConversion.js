// Runs the converter whenever its picture or settings change. The last result stays up meanwhile.
import { useEffect, useMemo, useState } from 'react';
import { createConverter, workingSize } from '../../../../core/convert/index.js';
import { countColors } from '../../../../core/pattern/countColors.js';
import { cropImage, pixelsOf } from '../../../services/pictures/pixels.js';
import { runInSlices } from '../../../services/runInSlices.js';

// A quick run shows no progress bar, and a slow one does not spend its time drawing it.
const PROGRESS_EVERY_MS = 150;

export function useConversion(image, crop, settings) {
  const picture = useMemo(() => cropImage(image, crop, workingSize), [crop, image]);
  const converter = useMemo(() => createConverter(pixelsOf(picture)), [picture]);
  const [last, setLast] = useState({});
  const [progress, setProgress] = useState(null);

  useEffect(() => {
    let shownAt = performance.now();
    const finish = (outcome) => {
      setProgress(null);
      setLast(({ result }) => ({ result, ...outcome, converter, settings }));
    };
    return runInSlices(converter.run(settings), {
      onResult: (result) =>
        finish({
          result: {
            ...result,
            picture,
            boardId: settings.boardId,
            legend: countColors(result.cells),
          },
        }),
      onError: (error) => finish({ error }),
      onProgress(done) {
        if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
        shownAt = performance.now();
        setProgress(done);
      },
    });
  }, [converter, picture, settings]);

  return {
    result: last.result,
    error: last.error,
    progress,
    isCurrent: last.converter === converter && last.settings === settings,
  };
}
