// Shaders drawn over the beads: text in the cells, and warning rings.

// A label is a tile of the atlas, as wide as a cell and `tile.y / tile.x` of its height.
const labels = `
uniform shader labelCells;
uniform shader atlas;
uniform float2 tile;
uniform float tilesAcross;

half4 main(float2 p) {
  float2 at = lowByteAt(p);
  float label = wordOf(labelCells.eval(at), labelCells.eval(at + float2(1, 0))) - 1;
  float2 inTile = (fract(p) - 0.5) * tile.x + tile / 2;
  if (label < 0 || inTile.y < 1 || inTile.y > tile.y - 1) return half4(0);

  float row = floor((label + 0.5) / tilesAcross);
  float2 texel = float2(label - row * tilesAcross, row) * tile + inTile;
  // Four samples stand in for mipmaps, which would smear at the jump between two cells.
  float2 spread = float2(0.3, 0.1) * tile.x / pegPixels;
  float2 turned = float2(-spread.y, spread.x);
  float cover = atlas.eval(texel + spread).a + atlas.eval(texel - spread).a
    + atlas.eval(texel + turned).a + atlas.eval(texel - turned).a;
  float3 ink = float3(step(lightness(colorOf(indexAt(p))), 0.48));
  return half4(float4(ink, 1) * saturate(cover * 0.28));
}`;

const marks = `
uniform shader markedCells;
uniform float3 warningColor;

float distanceIfMarked(float2 p, float2 middle) {
  float2 onBoard = clamp(middle, float2(0.5), patternSize - 0.5);
  return mix(9, distance(p, onBoard), markedCells.eval(onBoard).a);
}

// A ring reaches into the cells around it. From afar the rest is veiled too, or it would be missed.
half4 main(float2 p) {
  float2 corner = floor(p + 0.5);
  float2 slant = float2(0.5, -0.5);
  float nearest = min(
    min(distanceIfMarked(p, corner - 0.5), distanceIfMarked(p, corner + 0.5)),
    min(distanceIfMarked(p, corner - slant), distanceIfMarked(p, corner + slant)));
  float thickness = clamp(1 / pegPoints, 0.06, 0.25);
  float ring = abs(nearest - 0.5 - thickness) - thickness;
  float veil = max(within(ring - 0.05), 0.6 * (1 - detail) * step(1, nearest));
  return half4(over(float4(boardColor, 1) * veil, warningColor, within(ring)));
}`;

export const LAYERS = { labels, marks };
