import type { Body } from '../physics/body';
import { MOTION } from '../physics/tuning';
import type { World } from '../physics/world';
import { NUDGE } from './tuning';

const { dt, gravity } = MOTION;
const { lift, stuckSpeed, stuckSpin, patience, ringSpacing, rings, room } = NUDGE;
const { hopSeconds, hopSecondsPerWidth, flown, spin } = NUDGE;

/** Twelve directions make a ring: each is the last one turned by 30°. */
const DIRECTIONS = 12;
const COSINE = Math.sqrt(3) / 2;
const SINE = 0.5;

/** What is remembered about one body between steps. */
export interface Watch {
  stuckFor: number;
  /** While it hops, where it is going, so that no other die is sent there. */
  hopLeft: number;
  toX: number;
  toY: number;
  nudges: number;
}

export function createWatch(): Watch {
  return { stuckFor: 0, hopLeft: 0, toX: 0, toY: 0, nudges: 0 };
}

/**
 * Makes each stuck die hop toward free felt. A die's centre is lowest when it lies flat on a face
 * that can be read, so its height alone shows a lean, a coin on its rim or a die on top of
 * another, and no label is ever looked at.
 */
export function nudgeStuckDice(world: World, watches: Watch[]): void {
  const { bodies } = world;
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    const watch = watches[index]!;
    watch.hopLeft -= dt;
    if (body.z - body.innerRadius < lift || !isSlow(body)) watch.stuckFor = 0;
    else if ((watch.stuckFor += dt) >= patience) {
      chooseClearing(world, watches, body, watch);
      hop(body, watch);
    }
  }
}

function isSlow({ vx, vy, vz, wx, wy, wz }: Body): boolean {
  return (
    vx * vx + vy * vy + vz * vz < stuckSpeed * stuckSpeed &&
    wx * wx + wy * wy + wz * wz < stuckSpin * stuckSpin
  );
}

/** Takes the roomiest spot on the nearest ring that has room, or else the roomiest of all. */
function chooseClearing(world: World, watches: Watch[], body: Body, watch: Watch): void {
  const maxX = world.tray.halfWidth - body.radius;
  const maxY = world.tray.halfDepth - body.radius;
  let best = -1;
  for (let ring = 1; ring <= rings && best < room * room; ring++) {
    let dx = ring * ringSpacing;
    let dy = 0;
    for (let direction = 0; direction < DIRECTIONS; direction++) {
      const x = body.x + dx;
      const y = body.y + dy;
      if (x < maxX && x > -maxX && y < maxY && y > -maxY) {
        const space = spaceAt(world, watches, body, x, y, best);
        if (space > best) {
          best = space;
          watch.toX = x;
          watch.toY = y;
        }
      }
      const turned = dx * COSINE - dy * SINE;
      dy = dx * SINE + dy * COSINE;
      dx = turned;
    }
  }
}

/**
 * The squared distance from (x, y) to the nearest other die, over their squared summed radii.
 * It gives up as soon as that cannot be more than `toBeat`.
 */
function spaceAt(
  { bodies }: World,
  watches: Watch[],
  body: Body,
  x: number,
  y: number,
  toBeat: number,
): number {
  let least = Infinity;
  for (let index = 0; index < bodies.length && least > toBeat; index++) {
    const other = bodies[index]!;
    if (other === body) continue;
    const watch = watches[index]!;
    const hopping = watch.hopLeft > 0;
    const dx = (hopping ? watch.toX : other.x) - x;
    const dy = (hopping ? watch.toY : other.y) - y;
    const radii = body.radius + other.radius;
    const space = (dx * dx + dy * dy) / (radii * radii);
    if (space < least) least = space;
  }
  return least;
}

/** Launched upward at gT / 2, a body is back at the same height after T. */
function hop(body: Body, watch: Watch): void {
  const dx = watch.toX - body.x;
  const dy = watch.toY - body.y;
  const distance = Math.sqrt(dx * dx + dy * dy);
  const seconds = hopSeconds + hopSecondsPerWidth * distance;
  body.vx = (flown * dx) / seconds;
  body.vy = (flown * dy) / seconds;
  body.vz = (gravity * seconds) / 2;
  body.wx = (-spin * dy) / distance;
  body.wy = (spin * dx) / distance;
  body.quietSteps = 0;
  watch.stuckFor = 0;
  watch.hopLeft = seconds;
  watch.nudges++;
}
