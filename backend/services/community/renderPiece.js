// Draws a pattern as an ironed piece lying on paper. One bead is drawn and libvips tiles it,
// so the work is the same for any number of beads and stays off the event loop.
import sharp from 'sharp';
import { framePiece } from '../../../core/community/framing.js';
import { getPalette } from '../../../core/palettes/index.js';

const LONGEST_SIDE = 1400;
const WIDEST_BEAD = 40;
// In fewer pixels, holes and gaps would only dull the colors.
const NARROWEST_ROUND_BEAD = 7;
const SHADOW_OPACITY = 0.3;
// The shadow is soft, so it is blurred small and then enlarged.
const SHADOW_PITCH = 3;

const BEAD_OUTLINE = '<circle r="0.54"/>';
const BEAD_SHADING = `
  <circle r="0.53" fill="none" stroke="#000" stroke-opacity="0.12" stroke-width="0.07"/>
  <path d="M0.18 -0.06 A0.19 0.19 0 0 1 -0.1 0.16" fill="none" stroke="#FFF" stroke-opacity="0.35" stroke-width="0.05"/>
  <circle r="0.16" opacity="0.26"/>`;

const beadTile = (shapes, pitch, blend) => ({
  input: Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pitch}" height="${pitch}" viewBox="-0.5 -0.5 1 1">${shapes}</svg>`,
  ),
  tile: true,
  gravity: 'northwest',
  blend,
});

function pixelPerPeg({ cells, width, height, paletteId }) {
  const colors = getPalette(paletteId).colors.map(({ hex }) => `${hex.slice(1)}FF`);
  const rgba = new Uint32Array(
    Uint8Array.from(Buffer.from(`00000000${colors.join('')}`, 'hex')).buffer,
  );
  const pixels = Uint32Array.from(cells).map((index) => rgba[index]);
  return sharp(Buffer.from(pixels.buffer), { raw: { width, height, channels: 4 } });
}

async function toLayer(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { input: data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

const enlarge = (piece, pitch) =>
  pixelPerPeg(piece).resize(piece.width * pitch, null, { kernel: 'nearest' });

function drawBeads(piece, pitch) {
  const fused = enlarge(piece, pitch);
  if (pitch < NARROWEST_ROUND_BEAD) return fused;
  return fused.composite([
    beadTile(BEAD_SHADING, pitch, 'atop'),
    beadTile(BEAD_OUTLINE, pitch, 'dest-in'),
  ]);
}

const drawShadow = (piece) =>
  enlarge(piece, SHADOW_PITCH).blur(1.2).linear([0, 0, 0, SHADOW_OPACITY], [0, 0, 0, 0]);

/** JPEG bytes. `aspect` is width over height; without it the picture follows the piece's shape. */
export async function renderPiece(pattern, { paper, aspect }) {
  const piece = framePiece(pattern, aspect);
  const pitch = Math.min(
    WIDEST_BEAD,
    Math.round(LONGEST_SIDE / Math.max(piece.width, piece.height)),
  );
  const [shadow, beads] = await Promise.all(
    [drawShadow(piece), drawBeads(piece, pitch)].map(toLayer),
  );
  const { width, height } = beads.raw;
  // A shadow stretched a little past the picture falls down and to the right.
  return sharp(shadow.input, { raw: shadow.raw })
    .flatten({ background: paper })
    .resize(width + Math.round(pitch / 4), height + Math.round(pitch / 2), { fit: 'fill' })
    .extract({ left: 0, top: 0, width, height })
    .composite([beads])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
