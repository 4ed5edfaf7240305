import { hitTest } from '../../render/hitTest';
import { createPoseBuffer, writePose } from '../../throw/pose';
import { boundsOf } from '../animation/zoom';
import { type Layout, bodiesOf } from '../layout/layout';

/** The ID of the resting die at a point of the view. Either half of a d100 gives the whole. */
export function dieAt(
  { dice, space }: Layout,
  { width, height }: { width: number; height: number },
  x: number,
  y: number,
): string | undefined {
  const bodies = bodiesOf(dice).map((body) => ({ ...body, scale: 1 }));
  const poses = createPoseBuffer(bodies.length);
  bodies.forEach(({ pose }, index) => writePose(poses, index, pose));
  const hit = hitTest({ width, height, bounds: boundsOf(space), bodies, poses }, x, y);
  return hit === null ? undefined : bodies[hit]?.dieId;
}
