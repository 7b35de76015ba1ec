// What the top of every sheet says: the title, and a line of facts.
import { getPalette } from '../palettes/index.js';
import { totalBeads } from '../pattern/countColors.js';
import { INKS } from './inks.js';

export const joinFacts = (facts) => facts.filter(Boolean).join(' · ');

export const describeSpan = ({ x, y, width, height }, { t }) =>
  t('export.sheet.span', { left: x + 1, right: x + width, top: y + 1, bottom: y + height });

export const describeBeads = (pattern, legend, { t, formats, mirrored }) =>
  joinFacts([
    formats.paletteName(getPalette(pattern.paletteId)),
    t('common.beads', { count: totalBeads(legend) }),
    t('common.colors', { count: legend.length }),
    mirrored && t('export.sheet.mirrored'),
  ]);

export const describeWhole = (pattern, legend, options) =>
  joinFacts([`${pattern.width}×${pattern.height}`, describeBeads(pattern, legend, options)]);

/** Takes up two and a half times `size`. `part`, such as "Board 3 of 4", stands to the right. */
export function drawHeading(pen, { title, part, facts }, { x, y, width, size }) {
  const first = { y: y + size * 0.5, size };
  pen.text(title, { ...first, x, maxWidth: width * (part ? 0.6 : 1) });
  if (part) {
    pen.text(part, {
      ...first,
      x: x + width,
      size: size * 0.7,
      maxWidth: width * 0.38,
      align: 'right',
    });
  }
  pen.text(facts, { x, y: y + size * 1.6, size: size * 0.52, maxWidth: width, ink: INKS.muted });
}
