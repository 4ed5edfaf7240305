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

// Halfway between where a ray enters and leaves the die, grown by the given amount.
float midway(Ray ray, float growth) {
  ${perGroup(`
  float4 enter# = -exits(ray.start#, -ray.rate#, halfWidths[#] + growth);
  float4 leave# = exits(ray.start#, ray.rate#, halfWidths[#] + growth);`)}
  return 0.5 * (most(max(enter0, max(enter1, enter2))) - most(-min(leave0, min(leave1, leave2))));
}

half4 main(float2 xy) {
  float3 onFelt = fromView(xy) - offset;
  float2 offCentre = (onFelt.xy - LAMP.xy * (onFelt.z / LAMP.z)) / reach;
  float fade = 1.0 - smoothstep(0.6, 1.0, dot(offCentre, offCentre));
  if (fade <= 0.0) return half4(0);

  Ray ray = rayFrom(onFelt * turn, LAMP * turn);
  float along = max(-dot(onFelt, LAMP), 0.0);
  float penumbra = 0.045 + 0.11 * min(along, 1.4);
  float t = midway(ray, penumbra);
  ${perGroup('float4 past# = abs(ray.start# + t * ray.rate#) - halfWidths[#];')}
  float lamp = 1.0 - smoothstep(-0.8 * penumbra, penumbra, most(max(past0, max(past1, past2))));
  ${perGroup('float4 w# = max(abs(ray.start#) - halfWidths[#], 0.0);')}
  float gap = sqrt(sum(${perGroup('w# * w#', ' + ')}));
  float room = 1.0 / (1.0 + gap * (6.0 + 55.0 * gap));
  float light = (1.0 - lamp * 0.5 / (1.0 + 0.2 * along * along)) * (1.0 - 0.68 * room);
  return half4(0, 0, 0, (1.0 - light) * fade);
}`;
