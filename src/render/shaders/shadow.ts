import { LAMP_SKSL } from './common';
import { SLABS, perGroup } from './slabs';

/** How far a shadow reaches past the die's bounding sphere, in units of the die. */
export const SHADOW_FRINGE = 0.22;

/**
 * Two shadows in one pass, with no blur: the lamp's, from how closely the ray to the lamp passes
 * the die, and the room's, from how close the die is to the felt.
 */
export const SHADOW = `
${LAMP_SKSL}
${SLABS}
uniform float reach;

// The length of a ray inside the die grown by the given amount. Negative when it misses.
float chord(Ray ray, float growth) {
  ${perGroup(`
  float4 pace# = 1.0 / max(abs(ray.rate#), 1e-3);
  float4 middle# = -ray.start# * (2.0 * step(0.0, ray.rate#) - 1.0) * pace#;
  float4 span# = (halfWidths[#] + growth) * pace#;`)}
  float enter = most(max(middle0 - span0, max(middle1 - span1, middle2 - span2)));
  float leave = -most(max(-middle0 - span0, max(-middle1 - span1, -middle2 - span2)));
  return leave - enter;
}

half4 main(float2 xy) {
  float3 onFelt = fromView(xy) - offset;
  Ray ray = rayFrom(onFelt * turn, LAMP * turn);
  float along = max(-dot(onFelt, LAMP), 0.0);
  float penumbra = 0.045 + 0.11 * min(along, 1.4);
  // The chord shrinks steadily with the die, so where it reaches zero says how near the ray passes.
  float outer = chord(ray, penumbra);
  float lamp = smoothstep(0.0, 1.0, outer / (outer - chord(ray, -penumbra)));
  ${perGroup('float4 w# = max(abs(ray.start#) - halfWidths[#], 0.0);')}
  float gap = sqrt(sum(${perGroup('w# * w#', ' + ')}));
  float room = 1.0 / (1.0 + gap * (6.0 + 55.0 * gap));
  float light = (1.0 - lamp * 0.5 / (1.0 + 0.2 * along * along)) * (1.0 - 0.68 * room);
  float2 offCentre = (onFelt.xy - LAMP.xy * (onFelt.z / LAMP.z)) / reach;
  return half4(0, 0, 0, (1.0 - light) * (1.0 - smoothstep(0.6, 1.0, dot(offCentre, offCentre))));
}`;
