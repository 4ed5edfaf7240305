import { STEPS_PER_SECOND } from '../../physics/tuning';
import { readLabel } from '../dieModel';
import { poseOf } from '../pose';
import { startSimulation, stepSimulation } from '../simulation';
import type { Throw } from '../throw';
import { type Series, quantile, throwsOf } from './series';

/** A die is rocking to rest from when it is last tilted by the first angle until the second. */
const ROCKING_DEGREES = { from: 30, until: 1 };

/**
 * For each thrown body: its tumble, the seconds from release until its upward face last changes,
 * and its glide, the die widths that it travels across the felt after that.
 */
export function measureMotion(plan: Throw): { tumbles: number[]; glides: number[] } {
  const tracks = follow(plan);
  return { tumbles: tracks.map(({ tumble }) => tumble), glides: tracks.map(({ glide }) => glide) };
}

/** The median tumble, glide and rocking time of a series' dice, and the means of the rest. */
export function summariseMotion(series: Series) {
  const tracks = Array.from(throwsOf(series), follow).flat();
  const all = (key: keyof (typeof tracks)[number]) => tracks.map((track) => Number(track[key]));
  const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
  return {
    tumble: quantile(all('tumble'), 0.5),
    glide: quantile(all('glide'), 0.5),
    rocking: quantile(all('rocking'), 0.5),
    tips: mean(all('tips')),
    nudged: mean(all('nudged')),
    inFarHalf: mean(all('inFarHalf')),
  };
}

function follow(plan: Throw) {
  const simulation = startSimulation(plan);
  const { bodies } = simulation.world;
  const read = (index: number) =>
    readLabel(plan.bodies[index]!.kind, poseOf(bodies[index]!).orientation);
  const tracks = bodies.map(({ x, y }, index) => ({
    x,
    y,
    label: read(index).label,
    landed: false,
    tumble: 0,
    glide: 0,
    /** Changes of the upward face since it first touched the felt. */
    tips: 0,
    lastSteep: 0,
    rocking: 0,
  }));
  for (let steps = 1; simulation.state === 'rolling'; steps++) {
    stepSimulation(simulation);
    const seconds = steps / STEPS_PER_SECOND;
    bodies.forEach(({ x, y, onFelt, asleep }, index) => {
      if (asleep) return;
      const track = tracks[index]!;
      const { label, tilt } = read(index);
      track.landed ||= onFelt;
      track.glide += Math.hypot(x - track.x, y - track.y);
      if (label !== track.label) {
        track.tumble = seconds;
        track.glide = 0;
        if (track.landed) track.tips++;
      }
      if (tilt > ROCKING_DEGREES.from) track.lastSteep = seconds;
      if (tilt > ROCKING_DEGREES.until) track.rocking = seconds - track.lastSteep;
      track.x = x;
      track.y = y;
      track.label = label;
    });
  }
  const far = farEndOf(plan);
  return tracks.map((track, index) => ({
    ...track,
    nudged: simulation.watches[index]!.nudges > 0,
    inFarHalf: track.x * far.x + track.y * far.y > 0,
  }));
}

/** Toward the wall that the dice were thrown at. */
function farEndOf({ bodies }: Throw) {
  const x = bodies.reduce((sum, { release }) => sum + release.velocity.x, 0);
  const y = bodies.reduce((sum, { release }) => sum + release.velocity.y, 0);
  return Math.abs(x) > Math.abs(y) ? { x, y: 0 } : { x: 0, y };
}
