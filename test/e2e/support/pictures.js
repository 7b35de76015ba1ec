// Pictures that the tests draw for themselves, in the shape that a file chooser takes.
import sharp from 'sharp';
import { colorAt, getPalette } from '../../../core/palettes/index.js';
import { samplePattern } from '../../../dev/samples/patterns.js';

export const drawing = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

// Drawn at its own size first: sharp would otherwise draw every shape again at the new one.
export const stretched = async (picture, width, height) =>
  sharp(await picture.png().toBuffer()).resize(width, height, { fit: 'fill' });

export const asFile = async (picture, format = 'png', options = {}) => ({
  name: `picture.${format}`,
  mimeType: `image/${format}`,
  buffer: await picture.toFormat(format, options).toBuffer(),
});

export const redDiscOnShadedWhite = () =>
  drawing(
    400,
    300,
    `<linearGradient id="shade"><stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#E4E4E0"/></linearGradient>
     <rect width="400" height="300" fill="url(#shade)"/><circle cx="200" cy="150" r="70" fill="#D81E28"/>`,
  );

/** A soft, grainy landscape that the converter takes for a photograph. */
export const lakeAtSunset = () =>
  drawing(
    900,
    600,
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#27306B"/><stop offset=".4" stop-color="#D9557A"/><stop offset=".62" stop-color="#FFC067"/><stop offset=".64" stop-color="#E08A6A"/><stop offset="1" stop-color="#1D3F6E"/></linearGradient>
     <radialGradient id="sun"><stop offset=".45" stop-color="#FFF6C8"/><stop offset="1" stop-color="#FFD36B" stop-opacity="0"/></radialGradient>
     <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency=".02 .3" numOctaves="4"/></filter>
     <rect width="900" height="600" fill="url(#sky)"/><circle cx="560" cy="290" r="140" fill="url(#sun)"/>
     <path d="M0 380V250l130-110 110 120 70-50 190 170zM640 380l150-130 110 70v60z" fill="#43356B"/>
     <path d="M250 500h170l-30 36H280z" fill="#2A1B24"/><path d="M330 490V330l80 160zM320 490V370l-60 120z" fill="#FFF3E2"/>
     <rect width="900" height="600" filter="url(#grain)" opacity=".3"/>`,
  );

/** A sample piece as pixel art on a pale ground, `scale` pixels to a bead. */
export function spriteOf(name, scale) {
  const { width, height, paletteId, cells } = samplePattern(name);
  const squares = [...cells].map((index, cell) => {
    const fill = colorAt(getPalette(paletteId), index)?.hex ?? '#BFE3FF';
    return `<rect x="${(cell % width) * scale}" y="${Math.floor(cell / width) * scale}" width="${scale}" height="${scale}" fill="${fill}"/>`;
  });
  return drawing(width * scale, height * scale, squares.join(''));
}
