import type { Bounds } from './scene';

/** The width of the rim's top, in points. */
export const RIM_WIDTH = 11;

/** The height of the tray's walls in world units: a little under that of a resting die. */
export const WALL_HEIGHT = 0.6;

/** The eye's height, in lengths of the floor's longer side. */
const EYE_HEIGHT = 3.8;

/** How far the eye sits towards the player per unit of height, so that dice show their fronts. */
const EYE_LEAN = 0.14;

/** What the walls' inner sides take of the view's width or height at usual zooms, in points. */
const USUAL_WALLS = 9;

/**
 * A shift lens: the eye is off centre but the picture plane is parallel to the floor. So the tray
 * stays a rectangle, and upward faces are never foreshortened.
 */
export interface Camera {
  eyeX: number;
  eyeY: number;
  eyeZ: number;
  /** Points per world unit on the floor. */
  zoom: number;
  /** Where the spot of floor under the eye is in the view. */
  originX: number;
  originY: number;
}

/** The width over depth of a floor that fills a view. */
export function feltAspect(width: number, height: number): number {
  const frame = 2 * RIM_WIDTH + USUAL_WALLS;
  return Math.max(width - frame, 1) / Math.max(height - frame, 1);
}

/** Centres `bounds`, and the space above it up to the walls' height, inside the rim. */
export function fitCamera(width: number, height: number, bounds: Bounds): Camera {
  const { left, right, near, far } = bounds;
  const eyeZ = EYE_HEIGHT * Math.max(right - left, far - near);
  const eyeY = (near + far) / 2 - EYE_LEAN * eyeZ;
  const atWallTop = eyeZ / (eyeZ - WALL_HEIGHT);
  // The eye is nearer than `near`, so height moves everything up the screen.
  const bottom = near - eyeY;
  const top = (far - eyeY) * atWallTop;
  const zoom = Math.min(
    Math.max(width - 2 * RIM_WIDTH, 1) / ((right - left) * atWallTop),
    Math.max(height - 2 * RIM_WIDTH, 1) / (top - bottom),
  );
  return {
    eyeX: (left + right) / 2,
    eyeY,
    eyeZ,
    zoom,
    originX: width / 2,
    originY: height / 2 + (zoom * (top + bottom)) / 2,
  };
}

/** Where a world point is in the view, in points from its top left. */
export function project(camera: Camera, x: number, y: number, z: number): { x: number; y: number } {
  const zoom = (camera.zoom * camera.eyeZ) / (camera.eyeZ - z);
  return {
    x: camera.originX + (x - camera.eyeX) * zoom,
    y: camera.originY - (y - camera.eyeY) * zoom,
  };
}
