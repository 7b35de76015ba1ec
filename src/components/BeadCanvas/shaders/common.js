// The start of every pattern shader. Positions are in pegs.
export const COMMON = `
// The cells' own bytes, two to a cell, so that an edit is uploaded without a loop in JavaScript.
uniform shader cells;
// Row 0 holds each index's color, and row 1 how strongly it shows.
uniform shader colors;
uniform float2 patternSize;
uniform float pegPoints;
uniform float pegPixels;
// 1 where beads are round, down to 0 where they are flat squares.
uniform float detail;
uniform float3 boardColor;
uniform float3 pegColor;

float wordOf(half4 low, half4 high) {
  return floor(float(low.a) * 255 + 0.5) + 256 * floor(float(high.a) * 255 + 0.5);
}

float2 lowByteAt(float2 p) {
  return floor(p) * float2(2, 1) + 0.5;
}

float indexAt(float2 p) {
  float2 at = lowByteAt(p);
  float2 inside = step(0, p) * (1 - step(patternSize, p));
  return wordOf(cells.eval(at), cells.eval(at + float2(1, 0))) * inside.x * inside.y;
}

float3 colorOf(float index) {
  return colors.eval(float2(index + 0.5, 0.5)).rgb;
}

float strengthOf(float index) {
  return colors.eval(float2(index + 0.5, 1.5)).r;
}

float lightness(float3 color) {
  return sqrt(dot(color * color, float3(0.2126, 0.7152, 0.0722)));
}

// How much of a pixel lies inside a shape whose edge is this far away (negative within).
float within(float edge) {
  return saturate(0.5 - edge * pegPixels);
}

float3 awayFromBoard() {
  return float3(step(lightness(boardColor), 0.5));
}

// A bead's outline is faint, unless the bead would otherwise vanish into the board.
float3 outlineOf(float3 color) {
  float likeness = 1 - smoothstep(0.08, 0.45, distance(color, boardColor));
  return mix(color * 0.88, mix(color, awayFromBoard(), 0.34), likeness);
}

float outlineWidth() {
  return max(0.8 / pegPixels, 0.035);
}

float4 over(float4 below, float3 color, float cover) {
  return mix(below, float4(color, 1), cover);
}

// A dot, or hatching where dots are too small: a flat tint could be taken for pale beads.
float4 emptyPeg(float2 p) {
  float hatch = abs(fract((p.x + p.y) * pegPoints / 6) - 0.5);
  float peg = within(length(fract(p) - 0.5) - max(0.1, 0.85 / pegPoints));
  return float4(pegColor, 1) * mix(0.15 + 0.35 * smoothstep(0.25, 0.45, hatch), peg, detail);
}

// Shaded, for views in which a white bead has no ring to tell it from the board.
float4 shadedPeg(float2 p) {
  return float4(pegColor, 1) * max(0.24, emptyPeg(p).a);
}

// A shape with its outline, from the distance to its edge.
float4 outlined(float4 below, float3 color, float edge) {
  float3 shaded = mix(outlineOf(color), color, within(edge + outlineWidth()));
  return over(below, mix(color, shaded, detail), mix(1, within(edge), detail));
}
`;
