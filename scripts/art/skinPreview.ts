import type { Skin } from '../../src/skins/skins';
import { type RestingDie, stillLife } from './stillLife';
import type { Shot } from './studio';

const DICE: RestingDie[] = [
  { kind: 'd20', label: 20, x: -0.6, y: 0.2, heading: 0.14 },
  { kind: 'd6', label: 5, x: 0.74, y: 0.42, heading: -0.36 },
  { kind: 'd10', label: 7, x: 0.36, y: -0.62, heading: 1 },
];

/** In points, cut from the middle of a tray. */
const [WIDTH, HEIGHT, TRAY] = [240, 180, 420];

export function previewShot(skin: Skin, pixelRatio: number): Shot {
  const scene = { ...stillLife(DICE, TRAY, 2.5, skin), pixelRatio };
  const [x, y] = [(WIDTH - TRAY) / 2, (HEIGHT - TRAY) / 2 - 2];
  return {
    width: WIDTH * pixelRatio,
    height: HEIGHT * pixelRatio,
    layers: [{ scene, x: x * pixelRatio, y: y * pixelRatio, tray: true }],
    type: 'image/webp',
  };
}
