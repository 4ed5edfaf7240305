/** Writes a line of SkSL once for each group of four slabs, with `#` as the group's number. */
export function perGroup(line: string, joiner = '\n'): string {
  return ['0', '1', '2'].map((group) => line.replace(/#/g, group)).join(joiner);
}

/** How many floats at the start of a body's uniforms change from frame to frame. */
export const POSE_UNIFORMS = 16;

/**
 * What the die and its shadow share. Shapes come as uniforms, so one program draws them all.
 */
export const SLABS = `
// The view position of the body's origin, points per unit, and the size of a pixel in units.
uniform float4 spot;
// The eye as seen from the die, or for a shadow the die as seen from the floor.
uniform float3 offset;
uniform float3x3 turn;
// A column is a slab's normal and the offset of its middle.
uniform float4x4 planes[3];
uniform float4 halfWidths[3];

float sum(float4 v) { return dot(v, float4(1)); }
float most(float4 v) { return max(max(v.x, v.y), max(v.z, v.w)); }

float3 fromView(float2 xy) {
  return float3((xy.x - spot.x) / spot.z, (spot.y - xy.y) / spot.z, 0);
}

// A ray's offset from the middle of each slab is start + t * rate.
struct Ray { ${perGroup('float4 start#; float4 rate#;', ' ')} };

// Where a ray leaves four slabs. Reversing the rate gives minus where it enters them.
float4 exits(float4 start, float4 rate, float4 halfWidth) {
  return (halfWidth - start * (2.0 * step(0.0, rate) - 1.0)) / max(abs(rate), 1e-4);
}

Ray rayFrom(float3 origin, float3 direction) {
  return Ray(${perGroup('float4(origin, 1) * planes[#], float4(direction, 0) * planes[#]', ', ')});
}`;
