// One shader for each way of showing a pattern.

const beads = `
half4 main(float2 p) {
  float index = indexAt(p);
  float2 fromMiddle = fract(p) - 0.5;
  float radius = length(fromMiddle);
  if (index == 0) return half4(emptyPeg(p));

  float3 color = colorOf(index);
  float closeUp = smoothstep(14, 28, pegPoints);
  float facing = dot(fromMiddle / max(radius, 0.01), float2(-0.6, -0.8));
  float gleam = smoothstep(0.8, 0.98, facing) * within(abs(radius - 0.37) - 0.028) * closeUp;
  float4 hole = float4(color, 1) * 0.18 * within(radius - 0.3);
  hole = over(hole, pegColor, within(radius - 0.1) * closeUp);
  float ring = max(radius - 0.485, 0.175 - radius);
  return half4(over(outlined(hole, color, ring), float3(1), gleam * 0.35));
}`;

// Beads melt into their neighbors and stay round only where there is none.
const ironed = `
half4 main(float2 p) {
  float index = indexAt(p);
  float2 fromMiddle = fract(p) - 0.5;
  float radius = length(fromMiddle);
  if (index == 0) return half4(shadedPeg(p));

  float2 side = step(0, fromMiddle) * 2 - 1;
  float2 neighbors = float2(indexAt(p + float2(side.x, 0)), indexAt(p + float2(0, side.y)));
  float2 free = abs(fromMiddle) * step(neighbors, float2(0.5));
  float edge = length(max(free - 0.12, 0)) - 0.38;
  float seam = 1 - within(length(max(abs(fromMiddle) - 0.25, 0)) - 0.26);
  float3 color = colorOf(index);
  float dent = max(within(radius - 0.075) * 0.13, seam * 0.07) * detail;
  return half4(outlined(shadedPeg(p), color * (1 - dent), edge));
}`;

const chart = `
half4 main(float2 p) {
  float index = indexAt(p);
  float2 fromMiddle = abs(fract(p) - 0.5);
  float3 color = index == 0 ? boardColor : colorOf(index);
  float4 cell = index == 0 ? shadedPeg(p) : float4(color, 1);
  float line = 1 - within(max(fromMiddle.x, fromMiddle.y) - 0.5 + 0.4 / pegPoints);
  return half4(over(cell, float3(step(lightness(color), 0.3)), line * 0.2 * detail));
}`;

// Lit beads that follow each other along a row are strung together. The strength of the empty index
// shades the board, to set off a lit color that is much like it.
const runs = `
half4 main(float2 p) {
  float index = indexAt(p);
  float2 fromMiddle = fract(p) - 0.5;
  float radius = length(fromMiddle);
  float4 ground = float4(awayFromBoard(), 1) * strengthOf(0);
  if (index == 0) return half4(over(ground, pegColor, emptyPeg(p).a));

  float3 color = colorOf(index);
  float strength = strengthOf(index);
  if (strength < 0.99) {
    return half4(mix(ground, outlined(ground, color, max(radius - 0.44, 0.17 - radius)), strength));
  }
  bool joined = indexAt(p + float2(fromMiddle.x < 0 ? -1 : 1, 0)) == index;
  return half4(outlined(ground, color, min(radius - 0.47, joined ? abs(fromMiddle.y) - 0.34 : 1)));
}`;

export const VIEWS = { beads, ironed, chart, runs };
