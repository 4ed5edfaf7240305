import type { Body } from '../../physics/body';
import { MOTION } from '../../physics/tuning';
import { startSimulation, stepSimulation } from '../simulation';
import type { Throw } from '../throw';
import { type Series, quantile, throwsOf } from './series';

/** A bounce is a fall that the felt turns into a rise, both of them at least this fast. */
const BOUNCE_SPEED = 2;

/** What one die did before it stopped or was first nudged, and where it ended. */
interface Track {
  /** Across the felt, in lengths of the floor. */
  path: number;
  /** Half-turns end over end. Spinning like a top does not count. */
  turnovers: number;
  bounces: number;
  falling: boolean;
  nudged: boolean;
  /** Along the throw, from −1 at the near wall to 1 at the far one. */
  end: number;
}

/** The median die's path, turns and bounces; the share nudged; and the mean of where dice end. */
export function measureLiveliness(series: Series) {
  const tracks = Array.from(throwsOf(series), track).flat();
  const median = (pick: (each: Track) => number) => quantile(tracks.map(pick), 0.5);
  const mean = (pick: (each: Track) => number) =>
    tracks.reduce((sum, each) => sum + pick(each), 0) / tracks.length;
  return {
    path: median(({ path }) => path),
    turnovers: median(({ turnovers }) => turnovers),
    bounces: median(({ bounces }) => bounces),
    meanBounces: mean(({ bounces }) => bounces),
    nudged: mean(({ nudged }) => Number(nudged)),
    drift: mean(({ end }) => end),
  };
}

function track(thrown: Throw): Track[] {
  const { halfWidth, halfDepth } = thrown.floor;
  const simulation = startSimulation(thrown);
  const { bodies } = simulation.world;
  const tracks = bodies.map(() => ({ path: 0, turnovers: 0, bounces: 0, falling: false }));
  const nudged = (index: number) => simulation.watches[index]!.nudges > 0;
  while (simulation.state === 'rolling') {
    stepSimulation(simulation);
    bodies.forEach(({ vx, vy, vz, wx, wy, onFelt }, index) => {
      if (nudged(index)) return;
      const each = tracks[index]!;
      each.path +=
        (Math.sqrt(vx * vx + vy * vy) * MOTION.dt) / (2 * Math.max(halfWidth, halfDepth));
      each.turnovers += (Math.sqrt(wx * wx + wy * wy) * MOTION.dt) / Math.PI;
      if (each.falling && onFelt && vz > BOUNCE_SPEED) each.bounces++;
      if (Math.abs(vz) > BOUNCE_SPEED) each.falling = vz < 0;
    });
  }
  const endOf = ({ x, y, index }: Body) => {
    const { x: vx, y: vy } = thrown.bodies[index]!.release.velocity;
    return ((vx * x) / halfWidth + (vy * y) / halfDepth) / Math.sqrt(vx * vx + vy * vy);
  };
  return tracks.map((each, index) => ({
    ...each,
    nudged: nudged(index),
    end: endOf(bodies[index]!),
  }));
}
