import type { Quat } from '../physics/quaternion';
import { STEPS_PER_SECOND } from '../physics/tuning';
import type { StepListener, World } from '../physics/world';
import { type Past, createPast, poseBetweenSteps, remember } from './betweenSteps';
import { type BodyMotion, createBodyMotion, followBody } from './bodyMotion';
import { modelOf } from './dieModel';
import { type ImpactLog, createImpactLog, logImpacts, logKnock } from './impact';
import { type PickUp, createPickUp, posePickUp } from './pickUp';
import { POSE_SIZE, createPoseBuffer } from './pose';
import {
  type Outcome,
  type Simulation,
  finishSimulation,
  startSimulation,
  stepSimulation,
  worldAtRelease,
} from './simulation';
import type { Throw } from './throw';
import { PICK_UP_SECONDS } from './tuning';

export type { Outcome };

/** A throw as it is shown: fixed steps, sampled at whatever rate the display runs. */
export interface Playback extends ImpactLog {
  /** The numbered poses at the current time, in one reused buffer. */
  poses: number[];
  /** One for each pose. They are reused too. */
  motions: BodyMotion[];
  done: boolean;
  /** Since the tap. */
  seconds: number;
  thrown: Throw;
  pickUp: PickUp;
  simulation: Simulation;
  pasts: Past[];
  /**
   * The dice as they are drawn. They have a world of their own, only to keep them out of the walls
   * and each other, so nothing that is done to them can change the throw.
   */
  shown: World;
  numberings: Quat[];
  onSolved: StepListener;
}

export function startPlayback(thrown: Throw): Playback {
  const { bodies } = thrown;
  const shown = worldAtRelease(thrown);
  const playback: Playback = {
    poses: createPoseBuffer(bodies.length),
    motions: bodies.map(createBodyMotion),
    done: false,
    ...createImpactLog(bodies.length),
    seconds: 0,
    thrown,
    pickUp: createPickUp(thrown, shown),
    simulation: startSimulation(thrown),
    pasts: bodies.map(createPast),
    shown,
    numberings: bodies.map(({ kind, numbering }) => modelOf(kind).rotations[numbering]!),
    onSolved: (world) => logImpacts(playback, world),
  };
  advance(playback, 0);
  return playback;
}

/** Moves on by the time since the last call, and replaces the poses and the impacts. */
export function advance(playback: Playback, elapsedSeconds: number): void {
  playback.impactCount = 0;
  const elapsed = elapsedSeconds > 0 ? elapsedSeconds : 0;
  playback.seconds += elapsed;
  const { simulation, pickUp, pasts, shown, motions, seconds } = playback;
  if (seconds < PICK_UP_SECONDS) {
    posePickUp(shown, motions, pickUp, seconds / PICK_UP_SECONDS);
    writePoses(playback, shown);
    return;
  }

  const { world } = simulation;
  const due = seconds * STEPS_PER_SECOND;
  while (simulation.state === 'rolling' && simulation.steps < due) {
    remember(world.bodies, pasts);
    stepSimulation(simulation, playback.onSolved);
    if (simulation.lastKnock === simulation.steps - 1) logKnock(playback);
  }
  playback.done = simulation.state !== 'rolling';
  const isBetweenSteps = !playback.done && simulation.steps > due;
  if (isBetweenSteps) poseBetweenSteps(shown, world, pasts, simulation.steps - due);
  writePoses(playback, isBetweenSteps ? shown : world);
  for (let index = 0; index < motions.length; index++) {
    followBody(motions[index]!, world.bodies[index]!, elapsed);
  }
}

/** The time since the tray was last knocked to free a stuck die, or Infinity. */
export function secondsSinceKnock({ seconds, simulation }: Playback): number {
  return seconds - simulation.lastKnock / STEPS_PER_SECOND;
}

/** How the throw ends. If it has not ended yet, the rest is run unseen. */
export function outcomeOf({ simulation, thrown }: Playback): Outcome {
  return finishSimulation(simulation, thrown);
}

/** The outcome that playing the throw would give, without the work of showing it. */
export function runThrow(thrown: Throw): Outcome {
  return finishSimulation(startSimulation(thrown), thrown);
}

/** Writes the bodies' poses, each with its numbering g as q·g. */
function writePoses({ poses, numberings }: Playback, { bodies }: World): void {
  for (let index = 0; index < bodies.length; index++) {
    const { x, y, z, qx, qy, qz, qw } = bodies[index]!;
    const { x: gx, y: gy, z: gz, w: gw } = numberings[index]!;
    const at = index * POSE_SIZE;
    poses[at] = x;
    poses[at + 1] = y;
    poses[at + 2] = z;
    poses[at + 3] = qw * gx + qx * gw + qy * gz - qz * gy;
    poses[at + 4] = qw * gy - qx * gz + qy * gw + qz * gx;
    poses[at + 5] = qw * gz + qx * gy - qy * gx + qz * gw;
    poses[at + 6] = qw * gw - qx * gx - qy * gy - qz * gz;
  }
}
