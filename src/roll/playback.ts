import type { Body } from '../physics/body';
import type { Quat } from '../physics/quaternion';
import { STEPS_PER_SECOND } from '../physics/tuning';
import type { ContactListener } from '../physics/world';
import { modelOf } from './dieModel';
import { type ImpactLog, createImpacts, logImpacts } from './impact';
import { type PickUp, createPickUp, posePickUp } from './pickUp';
import { POSE_SIZE, createPoseBuffer } from './pose';
import {
  type Outcome,
  type Simulation,
  finishSimulation,
  startSimulation,
  stepSimulation,
} from './simulation';
import type { Throw } from './throw';
import { PICK_UP_SECONDS } from './tuning';

export type { Outcome };

/** A throw as it is shown: fixed steps, sampled at whatever rate the display runs. */
export interface Playback extends ImpactLog {
  /** The numbered poses at the current time, in one reused buffer. */
  poses: number[];
  done: boolean;
  /** Since the tap. */
  seconds: number;
  thrown: Throw;
  pickUp: PickUp;
  simulation: Simulation;
  /** Each body's pose one step before the simulation's present. */
  before: BodyPose[];
  numberings: Quat[];
  onSolved: ContactListener;
}

type BodyPose = Pick<Body, 'x' | 'y' | 'z' | 'qx' | 'qy' | 'qz' | 'qw'>;

export function startPlayback(thrown: Throw): Playback {
  const { bodies } = thrown;
  const coins = bodies.map(({ kind }) => kind === 'd2');
  const playback: Playback = {
    poses: createPoseBuffer(bodies.length),
    done: false,
    impacts: createImpacts(),
    impactCount: 0,
    seconds: 0,
    thrown,
    pickUp: createPickUp(thrown),
    simulation: startSimulation(thrown),
    before: bodies.map(() => ({ x: 0, y: 0, z: 0, qx: 0, qy: 0, qz: 0, qw: 0 })),
    numberings: bodies.map(({ kind, numbering }) => modelOf(kind).rotations[numbering]!),
    onSolved: (contacts) => logImpacts(playback, contacts, coins),
  };
  advance(playback, 0);
  return playback;
}

/** Moves on by the time since the last call, and replaces the poses and the impacts. */
export function advance(playback: Playback, elapsedSeconds: number): void {
  playback.impactCount = 0;
  if (elapsedSeconds > 0) playback.seconds += elapsedSeconds;
  const { simulation, pickUp, before, seconds } = playback;
  if (seconds < PICK_UP_SECONDS) {
    posePickUp(pickUp, seconds / PICK_UP_SECONDS);
    writePoses(playback, pickUp.world.bodies, pickUp.world.bodies, 0);
    return;
  }

  const { bodies } = simulation.world;
  const due = seconds * STEPS_PER_SECOND;
  while (simulation.state === 'rolling' && simulation.steps < due) {
    remember(bodies, before);
    stepSimulation(simulation, playback.onSolved);
  }
  playback.done = simulation.state !== 'rolling';
  writePoses(playback, bodies, before, playback.done ? 0 : simulation.steps - due);
}

/** How the throw ends. If it has not ended yet, the rest is run unseen. */
export function outcomeOf({ simulation, thrown }: Playback): Outcome {
  return finishSimulation(simulation, thrown);
}

/** The outcome that playing the throw would give, without the work of showing it. */
export function runThrow(thrown: Throw): Outcome {
  return finishSimulation(startSimulation(thrown), thrown);
}

function remember(bodies: Body[], before: BodyPose[]): void {
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    const pose = before[index]!;
    pose.x = body.x;
    pose.y = body.y;
    pose.z = body.z;
    pose.qx = body.qx;
    pose.qy = body.qy;
    pose.qz = body.qz;
    pose.qw = body.qw;
  }
}

/** Writes poses `back` of the way from `present` to `past`, each with its numbering g as q·g. */
function writePoses(playback: Playback, present: BodyPose[], past: BodyPose[], back: number): void {
  const { poses, numberings } = playback;
  for (let index = 0; index < present.length; index++) {
    const now = present[index]!;
    const then = past[index]!;
    const x = now.qx + (then.qx - now.qx) * back;
    const y = now.qy + (then.qy - now.qy) * back;
    const z = now.qz + (then.qz - now.qz) * back;
    const w = now.qw + (then.qw - now.qw) * back;
    const size = back === 0 ? 1 : Math.sqrt(x * x + y * y + z * z + w * w);
    const { x: gx, y: gy, z: gz, w: gw } = numberings[index]!;
    const at = index * POSE_SIZE;
    poses[at] = now.x + (then.x - now.x) * back;
    poses[at + 1] = now.y + (then.y - now.y) * back;
    poses[at + 2] = now.z + (then.z - now.z) * back;
    poses[at + 3] = (w * gx + x * gw + y * gz - z * gy) / size;
    poses[at + 4] = (w * gy - x * gz + y * gw + z * gx) / size;
    poses[at + 5] = (w * gz + x * gy - y * gx + z * gw) / size;
    poses[at + 6] = (w * gw - x * gx - y * gy - z * gz) / size;
  }
}
