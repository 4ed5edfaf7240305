import { BODY_KINDS } from '../dice/dieType';
import { fitCamera } from './camera';
import { createDrawOrder, sortBackToFront } from './drawOrder';
import { depthOfHit } from './hitTest';
import { placeBodies } from './placement';
import { stillLife } from './testing/stillLife';
import { scenesOfThrow } from './testing/tumbling';

function sorted(scene) {
  const camera = fitCamera(scene.width, scene.height, scene.bounds);
  const [placements, order] = [[], createDrawOrder()];
  const count = placeBodies(scene, camera, placements);
  sortBackToFront(order, placements, count, camera);
  return { camera, backToFront: order.sorted.slice(0, count).map((index) => placements[index]) };
}

/** Casts rays where two dice's boxes overlap, and counts those at which each order is wrong. */
function audit(scenes) {
  const tally = { shared: 0, wrong: 0, wrongByHeight: 0 };
  for (const { camera, backToFront } of scenes.map(sorted)) {
    backToFront.forEach((back, place) => {
      for (const front of backToFront.slice(place + 1)) {
        const [a, b] = [back.box, front.box];
        for (let x = Math.max(a.x, b.x); x < Math.min(a.x + a.width, b.x + b.width); x += 2) {
          for (let y = Math.max(a.y, b.y); y < Math.min(a.y + a.height, b.y + b.height); y += 2) {
            const lead = depthOfHit(back, camera, x, y) - depthOfHit(front, camera, x, y);
            if (!Number.isFinite(lead)) continue;
            tally.shared++;
            if (lead < 0) tally.wrong++;
            if (lead * (front.z - back.z) < 0) tally.wrongByHeight++;
          }
        }
      }
    });
  }
  return tally;
}

test('where dice overlap in crowded throws, the one that a ray meets first is drawn last', () => {
  const kinds = Array(3).fill(BODY_KINDS).flat();
  const { shared, wrong, wrongByHeight } = audit(
    Array.from({ length: 24 }, (_, seed) => scenesOfThrow(kinds, seed + 1)).flat(),
  );
  expect(shared).toBeGreaterThan(1000);
  // Dice that have sunk into each other have no right order.
  expect(wrong / shared).toBeLessThan(0.003);
  expect(wrongByHeight).toBeGreaterThan(5 * wrong);
});

test('sixty bodies in one heap, as when a full table is replaced, are each drawn once', () => {
  const heap = Array.from({ length: 60 }, (_, at) => ({
    kind: 'd8',
    label: 1,
    x: at / 60,
    heading: at,
  }));
  const { backToFront } = sorted(stillLife(heap, 400, 2.3));
  expect(backToFront.map(({ body }) => body).sort((a, b) => a - b)).toEqual([...heap.keys()]);
});
