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
  float3 ink = float3(step(lightness(colorOf(indexAt(p))), 0.46));
  return half4(float4(ink, 1) * saturate(cover * 0.28));
}`;

const marks = `
uniform shader markedCells;
uniform float3 warningColor;

half4 main(float2 p) {
  // Rings keep a size that can be seen from afar, so they reach into the cells around.
  float size = clamp(4 / pegPoints, 0.62, 1.1);
  float nearest = 9;
  for (int y = -1; y <= 1; y++) {
    for (int x = -1; x <= 1; x++) {
      float2 middle = floor(p) + float2(x, y) + 0.5;
      bool onBoard = all(greaterThan(middle, float2(0))) && all(lessThan(middle, patternSize));
      if (onBoard && markedCells.eval(middle).a > 0.5) nearest = min(nearest, distance(p, middle));
    }
  }
  float ring = abs(nearest - size) - clamp(1 / pegPoints, 0.06, 0.4);
  float4 halo = float4(boardColor, 1) * within(ring - 0.06);
  return half4(over(halo, warningColor, within(ring)));
}`;

export const LAYERS = { labels, marks };
