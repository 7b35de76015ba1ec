// The first half of a conversion: from the picture to one color for each peg.
import { averageAreas } from './photo/averageAreas.js';
import { wholeRect } from './raster.js';
import { patternSize } from './sizes.js';
import { createStage } from './stages.js';

export function createSampler(raster) {
  const average = createStage(averageAreas);
  return function* sample(settings) {
    const rect = wholeRect(raster);
    const { width, height, ...limits } = patternSize(rect, settings);
    const mosaic = yield* average(raster, { rect, width, height });
    const style = settings.style ?? 'photo';
    const grid =
      style === 'pixel'
        ? { columns: width, rows: height, shiftX: 0, shiftY: 0, found: false }
        : null;
    return { mosaic, ...limits, sourceRect: rect, style, recognizedStyle: 'photo', grid };
  };
}
