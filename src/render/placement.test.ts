import { BODY_KINDS } from '../dice/dieType';
import { rotate } from '../physics/quaternion';
import { add } from '../physics/vector';
import { readPose } from '../throw/pose';
import { fitCamera, project } from './camera';
import { placeBodies } from './placement';
import { scenesOfThrow } from './testing/tumbling';

const VIEWS = [
  [304, 250],
  [374, 520],
  [120, 900],
  [2400, 200],
  [2000, 1400],
];

describe.each(VIEWS)('in a %i × %i view', (width, height) => {
  const throws = [['d20'], BODY_KINDS.slice(0, 5), Array(3).fill(BODY_KINDS).flat()].flatMap(
    (kinds) =>
      [1, 2, 3].map((seed) => scenesOfThrow(kinds, seed, { width, height, interval: 0.05 })),
  );

  function placed(scene) {
    const camera = fitCamera(width, height, scene.bounds);
    const placements = [];
    placeBodies(scene, camera, placements);
    return placements.map(({ body, polyhedron, viewX, viewY, box }) => {
      const { position, orientation } = readPose(scene.poses, body);
      const centre = project(camera, position.x, position.y, position.z);
      const slide = { x: viewX - centre.x, y: viewY - centre.y };
      const corners = polyhedron.vertices.map((vertex) => {
        const { x, y, z } = add(position, rotate(orientation, vertex));
        const corner = project(camera, x, y, z);
        return { x: corner.x + slide.x, y: corner.y + slide.y };
      });
      return { box, slide, corners };
    });
  }

  const isIn = (box, { x, y }) =>
    x >= box.x && y >= box.y && x <= box.x + box.width && y <= box.y + box.height;

  test('every corner of every die is in its box and in the view, all through a throw', () => {
    const view = { x: 0, y: 0, width, height };
    const astray = throws
      .flat()
      .flatMap(placed)
      .filter(({ box, corners }) =>
        corners.some((corner) => !isIn(box, corner) || !isIn(view, corner)),
      );
    expect(astray).toEqual([]);
  });
});

test('a die at the ceiling over the far corner is slid back into the view', () => {
  const [scene] = scenesOfThrow(['d6'], 1);
  const poses = [scene.bounds.right - 0.4, scene.bounds.far - 0.4, 2.6, 0, 0, 0, 1];
  const placements = [];
  placeBodies({ ...scene, poses }, fitCamera(scene.width, scene.height, scene.bounds), placements);
  const [{ box }] = placements;
  expect(box.y).toBe(0);
  expect(box.x + box.width).toBeLessThanOrEqual(scene.width);
});
