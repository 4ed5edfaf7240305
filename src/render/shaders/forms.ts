import { perGroup } from './slabs';

/**
 * A form says where a ray meets the die (`trace`), what is printed there, and where a ray that has
 * gone inside comes out again (`farSide`: the outward normal there, and the distance).
 */
export type Form = 'polyhedron' | 'coin';

/**
 * A die rounded by r is its core, the slabs each thinned by r, grown by r again. With w the
 * distances by which a point is outside each slab of the core, the surface is |w| = r.
 */
const POLYHEDRON = `
// While the same slabs are in play, |w|² at t + u is x u² + 2 y u + z.
float3 parabola(Ray ray, float t, float thinning) {
  ${perGroup(`
  float4 at# = ray.start# + t * ray.rate#;
  float4 w# = max(abs(at#) - halfWidths[#] + thinning, 0.0);
  float4 slope# = sign(at# * w#) * ray.rate#;`)}
  return float3(
    sum(${perGroup('slope# * slope#', ' + ')}) + 1e-6,
    sum(${perGroup('slope# * w#', ' + ')}),
    sum(${perGroup('w# * w#', ' + ')}));
}

// Solves the parabola for |w| = radius. A ray that misses goes to its closest approach instead.
float approach(Ray ray, float t, float radius, float thinning) {
  float3 p = parabola(ray, t, thinning);
  float root = sqrt(max(p.y * p.y - p.x * (p.z - radius * radius), 0.0));
  return t - clamp((p.y + root) / p.x, -0.5, 0.5);
}

Hit trace(float3 origin, float3 direction, float3 up) {
  float radius = max(bevel, 0.8 * spot.w);
  // The outline is smoothed over the pixel outside it, so the die gives up half a pixel first.
  float thinning = radius + 0.5 * spot.w;
  Ray ray = rayFrom(origin, direction);
  ${perGroup('float4 enter# = -exits(ray.start#, -ray.rate#, halfWidths[#]);')}
  float t = min(most(max(enter0, max(enter1, enter2))), 0.5);
  t = approach(ray, t, radius, thinning);
  t = approach(ray, t, radius, thinning);
  t = approach(ray, t, radius, thinning);

  ${perGroup(`
  float4 at# = ray.start# + t * ray.rate#;
  float4 w# = max(abs(at#) - halfWidths[#] + thinning, 0.0);`)}
  float outside = sqrt(sum(${perGroup('w# * w#', ' + ')}));
  float greatest = most(max(w0, max(w1, w2)));
  ${perGroup('float4 side# = step(greatest, w#) * sign(at#);')}

  Hit hit;
  hit.cover = saturate(1.05 - (outside - radius) / spot.w);
  hit.point = origin + t * direction;
  hit.normal = normalize((${perGroup('planes[#] * (w# * sign(at#))', ' + ')}).xyz + 1e-9);
  hit.face = normalize((${perGroup('planes[#] * side#', ' + ')}).xyz + 1e-9);
  hit.edge = saturate(3.6 * (1.0 - greatest / max(outside, 1e-6)));
  // Where the outline is, an edge is thinner than a pixel, and its colour would only flicker.
  hit.edge *= smoothstep(0.0, 0.2 + 0.6 * spot.w / radius, -dot(hit.normal, direction));
  hit.mark = ${perGroup('frontMarks[#] * max(side#, 0.0)', ' + ')}
    + ${perGroup('backMarks[#] * max(-side#, 0.0)', ' + ')};
  ${perGroup('float4 rise# = float4(up, 0) * planes[#];')}
  hit.upness = dot(hit.face, up);
  hit.bestUpness = most(max(abs(rise0), max(abs(rise1), abs(rise2))));
  if (readsAtApex > 0.0) {
    // Each corner has its own numeral, and the one that points up takes over the face.
    float4 heights = -rise0;
    float4 claims = APEX_CLAIM * settled * smoothstep(0.8, 0.99, heights) - at0;
    float4 corner = step(most(claims), claims);
    hit.mark = backMarks[0] * corner;
    hit.upness = dot(heights, corner);
    hit.bestUpness = most(heights);
  }
  return hit;
}

float4 farSide(float3 origin, float3 direction) {
  Ray ray = rayFrom(origin, direction);
  ${perGroup('float4 leave# = exits(ray.start#, ray.rate#, halfWidths[#]);')}
  float t = -most(-min(leave0, min(leave1, leave2)));
  float4 normal = ${perGroup('planes[#] * (step(leave#, float4(t)) * sign(ray.rate#))', ' + ')};
  return float4(normalize(normal.xyz + 1e-9), t);
}`;

/** The first slab is the coin's thickness, and the second its width. */
const COIN = `
const float TAU = 6.2831853;

float2 pastCore(float3 p, float thinning) {
  return max(float2(length(p.xy), abs(p.z)) - halfWidths[0].yx + thinning, 0.0);
}

Hit trace(float3 origin, float3 direction, float3 up) {
  float thinning = bevel + 0.5 * spot.w;
  // Bisects for the first point that is inside the coin or already moving away from it.
  float t = 0.0;
  float stride = 0.3;
  for (int i = 0; i < 11; i++) {
    float3 p = origin + t * direction;
    float2 w = pastCore(p, thinning);
    float slope = w.x * dot(p.xy, direction.xy) + w.y * sign(p.z) * direction.z * length(p.xy);
    t += (dot(w, w) < bevel * bevel || slope > 0.0) ? -stride : stride;
    stride *= 0.5;
  }

  Hit hit;
  hit.point = origin + t * direction;
  float2 w = pastCore(hit.point, thinning);
  float side = hit.point.z < 0.0 ? -1.0 : 1.0;
  float across = length(hit.point.xy) + 1e-6;
  float2 outward = hit.point.xy / across;
  hit.cover = saturate(1.05 - (length(w) - bevel) / spot.w);
  hit.face = float3(0, 0, side);
  // A raised border, with beads just inside it that fade out before they are too fine to draw.
  float fromRim = halfWidths[0].y - across;
  float border = 1.0 - smoothstep(0.0, 0.016 + spot.w, abs(fromRim - 0.075));
  float beads = atan(outward.y, outward.x) * 36.0 / TAU;
  float2 bead = float2(fromRim - 0.125, (fract(beads) - 0.5) * across * TAU / 36.0) / 0.02;
  float onBead = saturate((1.0 - length(bead)) * 0.02 / spot.w + 0.3);
  onBead *= 1.0 - smoothstep(0.012, 0.03, spot.w);
  float2 relief = (float2(-outward.y, outward.x) * bead.y - outward * bead.x) * onBead;
  relief -= outward * border;
  hit.normal = normalize(float3(outward * w.x + 0.8 * relief * w.y, side * w.y) + 1e-9);
  hit.edge = max(1.0 - smoothstep(0.06, 0.085, fromRim), 0.7 * onBead);
  hit.mark = side > 0.0 ? frontMarks[0][0] : backMarks[0][0];
  hit.upness = side * up.z;
  hit.bestUpness = abs(up.z);
  return hit;
}

float4 farSide(float3 origin, float3 direction) {
  // As if the back were cut in a rose of facets, since a flat one would leave a gem dull.
  float3 p = origin + 0.2 * direction;
  float sector = (floor(atan(p.y, p.x) * 12.0 / TAU) + 0.5) * TAU / 12.0;
  return float4(normalize(float3(cos(sector), sin(sector), sign(direction.z))), 0.9 - length(p.xy));
}`;

export const FORMS: Record<Form, string> = { polyhedron: POLYHEDRON, coin: COIN };
