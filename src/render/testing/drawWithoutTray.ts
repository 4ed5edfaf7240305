import { fitCamera } from '../camera';
import { placeBodies } from '../placement';
import { drawDice, type drawScene, drawUnderDice } from '../renderer';

/** The dice alone, on a clear ground: for icons, and for tests of a die's outline. */
export const drawWithoutTray: typeof drawScene = (renderer, canvas, scene) => {
  const camera = fitCamera(scene.width, scene.height, scene.bounds);
  const count = placeBodies(scene, camera, renderer.placements);
  drawUnderDice(renderer, canvas, scene, camera, count);
  drawDice(renderer, canvas, scene, camera, count);
};
