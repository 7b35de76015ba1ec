// Tells a drawing from a photo: a drawing is calm areas with sharp edges between them.
import { channelGap } from '../raster.js';

const CALM = 2;
const GROUND_GAP = 44;

/** From a survey's findings: over 1 for most drawings, and under 0.5 for most photos. */
export function flatnessOf({ flats, edges, textures }) {
  const total = (groups) => groups.reduce((sum, { count }) => sum + count, 0);
  // A plain ground says nothing about the subject that stands on it.
  const isGround = ({ pixel, roughness }) =>
    roughness < CALM && channelGap(pixel, flats[0].pixel) < GROUND_GAP;
  const ground = total(flats.filter(isGround));
  const calm = total(flats.filter(({ roughness }) => roughness < CALM)) - ground;
  const grainy = total(flats) - ground - calm;
  const subject = calm + grainy + edges + textures;

  const isSmoothShading = edges < subject * 0.03 && total(flats.slice(12)) > subject * 0.1;
  if (edges === 0 || isSmoothShading || ground + calm < subject * 0.1) return 0;
  // A small photo is full of edges too, but has no plain ground.
  const edgeWeight = ground > subject / 4 ? 1.4 : 0.5;
  return (2 * calm + edgeWeight * edges) / (1 + textures + grainy / 2);
}
