import type { Material } from '../../skins/skins';

/**
 * The body of `surfaceAt` in the die shader, for each material. It changes `s`, which starts as
 * glossy and plain, given the point `p`, the `hit`, the `view`, `calm` and the palette's colours.
 */
export const MATERIALS: Record<Material, string> = {
  resin: `
    float3 q = 3.0 * (p + 0.12 * view);
    q += 0.9 * sin(1.3 * q.yzx + 1.0);
    q += 0.45 * sin(2.6 * q.zxy + 2.0);
    float swirl = 0.5 + 0.5 * sin(q.x + 1.4 * q.y + 0.8 * q.z);
    s.color = mix(mix(BODY, VEIN, swirl * swirl * (1.0 - 0.5 * calm)), EDGE, 0.6 * hit.edge);
    s.glow = 0.1 * s.color;`,

  matte: `
    s.color = mix(BODY, EDGE, smoothstep(0.2, 0.7, hit.edge));
    s.glow = 0.1 * s.color;
    s.gloss = 0.0;`,

  bone: `
    float stain = noise(3.5 * p + 7.0);
    float grain = noise(p * float3(46, 7, 38) + 3.0 * stain);
    float age = 0.55 * stain * stain + 0.5 * smoothstep(0.6, 1.0, grain) + 0.9 * smoothstep(0.42, 0.75, length(p));
    s.color = mix(mix(BODY, VEIN, saturate(age) * (0.8 - 0.5 * calm)), EDGE, 0.45 * hit.edge);
    s.glow = 0.06 * VEIN;
    s.gloss = 0.6;`,

  marble: `
    float broad = noise(2.6 * p + 11.0);
    float fine = noise(8.0 * p + 2.0 * broad);
    float grit = noise(27.0 * p);
    float fold = 1.5 * broad + 0.3 * fine + 0.07 * grit;
    float seam = abs(fract(dot(p, float3(1.1, 0.7, -0.9)) + fold) - 0.5);
    float hair = abs(fract(dot(p, float3(-1.3, 1.6, 0.8)) + 1.4 * fold) - 0.5);
    float width = 0.008 + 0.05 * fine * fine;
    float vein = saturate((width - seam) / (3.0 * spot.w) + 0.5) * (1.0 - calm);
    s.color = mix(BODY, EDGE, (0.3 * fine * broad + 0.7 / (1.0 + 70.0 * hair) + 0.3 * hit.edge) * (1.0 - 0.8 * calm));
    s.color = mix(s.color, VEIN, vein + 0.1 * (1.0 - calm) / (1.0 + 40.0 * seam));`,

  wood: `
    float3 q = float3(dot(p, float3(0.8, 0.36, -0.48)), dot(p, float3(0, 0.8, 0.6)), dot(p, float3(0.6, -0.48, 0.64)));
    float wander = noise(q * float3(3.5, 3.5, 1.2) + 5.0);
    float ring = fract(9.0 * length(q.xy + float2(0.7, 0.35)) + 1.7 * wander);
    float late = smoothstep(0.25, 0.85, ring) * (1.0 - smoothstep(0.85, 1.0, ring));
    float pores = noise(q * float3(85, 85, 7));
    s.color = mix(BODY, VEIN, saturate(0.7 * late + 0.5 * pores * pores) * (1.0 - 0.55 * calm));
    s.color = mix(s.color, EDGE, 0.5 * hit.edge);
    s.gloss = 0.55;`,

  brushed: `
    float across = length(p - hit.face * dot(p, hit.face));
    float3 around = normalize(cross(hit.face, p) + 1e-6);
    float lines = (noise(float3(130.0 * across, 3.0 * p.xy)) - 0.5) / (1.0 + 70.0 * spot.w);
    // Turned on a lathe, so the lamp spreads into two spokes across the grooves.
    float spoke = 1.0 - abs(dot(around, normalize(LAMP * turn - view + float3(-0.5, 0.5, 0) * turn))) * 1.5;
    spoke = max(spoke, 0.0);
    s.color = mix(mix(BODY, VEIN, spoke * spoke * (1.0 - 0.5 * calm)) * (1.0 + 0.75 * lines), EDGE, hit.edge);
    s.gloss = mix(0.35, 0.9, hit.edge);
    s.metal = 0.8;`,

  hammered: `
    float dents = noise(13.0 * p + 3.0);
    float slope = noise(13.0 * p + 3.0 + 0.35 * (LAMP * turn - hit.face * dot(LAMP * turn, hit.face))) - dents;
    s.color = mix(BODY, VEIN, 0.5 * dents * (1.0 - calm)) * (1.0 - 2.6 * slope * (1.0 - 0.8 * calm));
    s.color = mix(s.color, EDGE, hit.edge);
    s.glow = 0.16 * calm * BODY;
    s.gloss = 0.8;
    s.metal = 1.0;`,

  gem: `
    float3 inward = refract(view, hit.normal, 0.66);
    float4 back = farSide(p, inward);
    float3 bounced = reflect(inward, back.xyz);
    float4 again = farSide(p + 0.999 * back.w * inward, bounced);
    float3 last = turn * reflect(bounced, again.xyz);
    float fire = 0.5 + 0.5 * sin(5.0 * dot(last, LAMP) + 3.0 * dot(turn * bounced, float3(0.6, 0.7, 0.2)) + 2.5 * again.w);
    fire *= fire * exp(-0.5 * back.w) * (1.0 - 0.6 * calm);
    s.color = mix(0.45 * BODY, EDGE, 0.5 * hit.edge);
    s.glow = BODY * (0.15 + 2.2 * fire) + VEIN * fire * fire * 1.3;`,

  nebula: `
    float3 inward = refract(view, hit.normal, 0.8);
    float near = noise(3.6 * (p + 0.1 * inward) + 4.0);
    float wisp = noise(10.0 * (p + 0.16 * inward) + 3.0 * near);
    float deep = noise(3.0 * (p + 0.45 * inward) + 17.0 + wisp);
    float3 clouds = VEIN * smoothstep(0.45, 1.05, 0.75 * near + 0.35 * wisp) + EDGE * smoothstep(0.45, 1.0, deep) * (0.4 + wisp);
    float3 sky = 15.0 * (p + 0.05 * inward);
    float3 seed = scramble(scramble(float4(dot(floor(sky) + 16.0, float3(1, 5, 13))) + float4(0, 7, 19, 0)) + 3.0 * floor(sky.y)).xyz / 289.0;
    float miss = length(cross(fract(sky) - 0.25 - 0.5 * seed, inward));
    float size = 0.1 + 6.0 * spot.w;
    float star = (1.0 - smoothstep(0.0, size, miss)) * seed.x * seed.y * 0.28 / size;
    s.color = BODY + 0.25 * EDGE * hit.edge;
    s.glow = clouds * (0.85 - 0.65 * calm) + star * (1.0 - calm);`,

  lava: `
    float crust = noise(16.0 * p);
    float plates = noise(4.6 * p + 9.0) + 0.16 * crust - 0.58;
    float heat = noise(2.4 * p + 21.0);
    float open = (1.0 - calm) * (1.0 - calm) * (0.25 + heat);
    float crack = 1.0 - smoothstep(0.0, 0.035 + 2.0 * spot.w, abs(plates));
    s.color = BODY * (0.5 + 1.3 * crust);
    s.glow = open * (VEIN * crack * crack + EDGE * 0.9 / (1.0 + 500.0 * plates * plates)) + 0.3 * EDGE * hit.edge * heat;
    s.gloss = 0.5;`,

  ice: `
    float3 inward = refract(view, hit.normal, 0.76);
    float4 back = farSide(p, inward);
    float3 inner = p + 0.14 * inward;
    float frost = noise(34.0 * p);
    float flaw = noise(4.0 * inner + 13.0) + 0.05 * frost - 0.5;
    float sheet = flaw > 0.0 ? 1.0 / (1.0 + 22.0 * flaw) : saturate(1.0 + flaw / (3.0 * spot.w));
    float depth = saturate(back.w * 0.75 + 0.35 * dot(turn * back.xyz, LAMP)) * (1.0 - 0.6 * calm);
    s.color = mix(BODY, VEIN, depth);
    s.color = mix(s.color, EDGE, saturate(0.5 * sheet * (1.0 - 0.6 * calm) + hit.edge * (0.4 + 0.7 * frost)));
    s.glow = 0.3 * s.color * VEIN / most(VEIN.rgbb);
    s.color *= 0.72;`,

  pearl: `
    float fold = noise(3.2 * p + 2.0);
    float ripple = noise(9.0 * p + 5.0 * fold);
    // Thin-film colour: the phase of each wavelength turns with thickness and viewing angle.
    float film = 9.0 * fold + 2.6 * ripple + 5.0 * dot(view, hit.normal);
    float3 sheen = 0.5 + 0.5 * cos(film + float3(0, 2.1, 4.2));
    s.color = mix(mix(VEIN, BODY, saturate(sheen + 0.2 * ripple + 0.3 * calm)), EDGE, 0.5 * hit.edge);
    s.metal = 0.3;
    s.gloss = 0.85;
    s.glow = 0.06 * BODY;`,
};
