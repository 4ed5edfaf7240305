import type { Bounds } from '../../render/scene';
import type { Space } from '../layout/layout';
import { ease } from './moves';

/** What the camera shows, as it zooms from one space to another. */
interface Zoom {
  from: Space;
  to: Space;
  seconds: number;
  elapsed: number;
}

export function stillZoom(space: Space): Zoom {
  return { from: space, to: space, seconds: 0, elapsed: 0 };
}

export function zoomTo(zoom: Zoom, to: Space, seconds: number): Zoom {
  return { from: spaceOf(zoom), to, seconds, elapsed: 0 };
}

export function spaceOf({ from, to, seconds, elapsed }: Zoom): Space {
  if (elapsed >= seconds) return to;
  const share = ease(elapsed / seconds);
  const mix = (key: keyof Space) => from[key] + (to[key] - from[key]) * share;
  return {
    halfWidth: mix('halfWidth'),
    halfDepth: mix('halfDepth'),
    shelfDepth: mix('shelfDepth'),
  };
}

export function boundsOf({ halfWidth, halfDepth, shelfDepth }: Space): Bounds {
  return { left: -halfWidth, right: halfWidth, near: -halfDepth, far: halfDepth + shelfDepth };
}
