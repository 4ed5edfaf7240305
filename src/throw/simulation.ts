import { multiply } from '../physics/quaternion';
import { STEPS_PER_SECOND } from '../physics/tuning';
import { vec3 } from '../physics/vector';
import { type StepListener, type World, createWorld, step } from '../physics/world';
import { modelOf, readLabel } from './dieModel';
import { CEILING } from './floor';
import { type Watch, createWatch, nudgeStuckDice, watchForStuckDice } from './nudge';
import { type Pose, poseOf } from './pose';
import type { Throw } from './throw';
import { CAP_SECONDS, NUDGE, PICK_UP_SECONDS, QUIET_SECONDS } from './tuning';

const PICK_UP_STEPS = Math.round(PICK_UP_SECONDS * STEPS_PER_SECOND);
const QUIET_STEPS = Math.round(QUIET_SECONDS * STEPS_PER_SECOND);
const LAST_NUDGE_STEP = Math.round(NUDGE.deadline * STEPS_PER_SECOND);
const STEPS_BETWEEN_KNOCKS = Math.round(NUDGE.interval * STEPS_PER_SECOND);
const CAP_STEPS = CAP_SECONDS * STEPS_PER_SECOND;

/** A throw from its release onward. It moves unnumbered solids, and knows nothing of a display. */
export interface Simulation {
  world: World;
  watches: Watch[];
  /** Since the tap. */
  steps: number;
  /** The step at which the tray was last knocked. */
  lastKnock: number;
  state: 'rolling' | 'settled' | 'capped';
}

export interface Outcome {
  /** One for each thrown body, read from its pose. */
  labels: number[];
  poses: Pose[];
  /** Degrees off level. */
  tilts: number[];
  /** Simulated time from the tap to the total. */
  seconds: number;
  capped: boolean;
}

export function worldAtRelease({ floor, bodies, resting = [] }: Throw): World {
  return createWorld(
    { halfWidth: floor.halfWidth, halfDepth: floor.halfDepth, height: CEILING },
    bodies.map(({ kind, release }) => ({ shape: modelOf(kind).shape, state: release })),
    resting.map(({ kind, pose }) => ({
      shape: modelOf(kind).shape,
      state: { ...pose, velocity: vec3(), spin: vec3() },
    })),
  );
}

export function startSimulation(thrown: Throw): Simulation {
  return {
    world: worldAtRelease(thrown),
    watches: thrown.bodies.map(createWatch),
    steps: PICK_UP_STEPS,
    lastKnock: -Infinity,
    state: 'rolling',
  };
}

export function stepSimulation(simulation: Simulation, onSolved?: StepListener): void {
  const { world, watches, steps } = simulation;
  const needsKnock = steps <= LAST_NUDGE_STEP && watchForStuckDice(world, watches);
  if (needsKnock && steps - simulation.lastKnock >= STEPS_BETWEEN_KNOCKS) {
    nudgeStuckDice(world, watches);
    simulation.lastKnock = steps;
  }
  step(world, onSolved);
  simulation.steps++;
  if (!needsKnock && isSettled(world)) simulation.state = 'settled';
  else if (simulation.steps === CAP_STEPS) simulation.state = 'capped';
}

/** Runs what is left of the simulation, puts the numbers on the solids, and reads them. */
export function finishSimulation(simulation: Simulation, { bodies }: Throw): Outcome {
  while (simulation.state === 'rolling') stepSimulation(simulation);
  const poses = bodies.map(({ kind, numbering }, index): Pose => {
    const { position, orientation } = poseOf(simulation.world.bodies[index]!);
    return { position, orientation: multiply(orientation, modelOf(kind).rotations[numbering]!) };
  });
  const tops = bodies.map(({ kind }, index) => readLabel(kind, poses[index]!.orientation));
  return {
    labels: tops.map(({ label }) => label),
    poses,
    tilts: tops.map(({ tilt }) => tilt),
    seconds: simulation.steps / STEPS_PER_SECOND,
    capped: simulation.state === 'capped',
  };
}

function isSettled({ bodies }: World): boolean {
  for (let index = 0; index < bodies.length; index++) {
    if (bodies[index]!.quietSteps < QUIET_STEPS) return false;
  }
  return true;
}
