import type { Body } from '../physics/body';
import { MOTION } from '../physics/tuning';
import type { World } from '../physics/world';
import { NUDGE } from './tuning';

const { dt, gravity } = MOTION;
const { lift, stuckSpeed, stuckSpin, patience, firstRing, lastRing, ringGrowth, room } = NUDGE;
const { patienceAlone, hopRise, hopRisePerWidth, risePerRetry, highestRise, flown } = NUDGE;

/** Twelve directions make a ring: each is the last one turned by 30°. */
const DIRECTIONS = 12;
const COSINE = Math.sqrt(3) / 2;
const SINE = 0.5;

/** What is remembered about one body between steps. */
export interface Watch {
  stuck: number;
  touching: boolean;
  /** While it hops, where it is going, so that no other die is sent there. */
  hopLeft: number;
  toX: number;
  toY: number;
  nudges: number;
}

export function createWatch(): Watch {
  return { stuck: 0, touching: false, hopLeft: 0, toX: 0, toY: 0, nudges: 0 };
}

/**
 * Makes each stuck die hop toward free felt. A die's centre is lowest when it lies flat on a face
 * that can be read, so its height alone shows a lean, a coin on its rim or a die on top of
 * another, and no label is ever looked at.
 */
export function nudgeStuckDice(world: World, watches: Watch[]): void {
  const { bodies, contacts } = world;
  for (let index = 0; index < contacts.count; index++) {
    const { a, b, surface } = contacts.items[index]!;
    if (surface === a.felt) continue;
    watches[a.index]!.touching = true;
    if (b !== null) watches[b.index]!.touching = true;
  }
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    const watch = watches[index]!;
    watch.hopLeft -= dt;
    if (body.z - body.innerRadius < lift) watch.stuck = 0;
    else if (isSlow(body) && watch.hopLeft < 0) {
      watch.stuck += dt / (watch.touching || body.quietSteps > 0 ? patience : patienceAlone);
      if (watch.stuck >= 1) {
        chooseClearing(world, watches, body, watch);
        hop(body, watch);
      }
    }
    watch.touching = false;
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
  for (let radius = firstRing; radius < lastRing && best < room * room; radius *= ringGrowth) {
    let dx = radius;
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

/** From a height h above where it will lie, a body launched at gT / 2 − h / T lands after T. */
function hop(body: Body, watch: Watch): void {
  const dx = watch.toX - body.x;
  const dy = watch.toY - body.y;
  const height = body.z - body.innerRadius;
  const rise =
    Math.min(highestRise, hopRise + risePerRetry * watch.nudges) +
    hopRisePerWidth * Math.sqrt(dx * dx + dy * dy);
  const upward = Math.sqrt(2 * gravity * rise);
  const seconds = (upward + Math.sqrt(2 * gravity * (rise + height))) / gravity;
  body.vx = (flown * dx) / seconds;
  body.vy = (flown * dy) / seconds;
  body.vz = upward;
  level(body, seconds);
  body.quietSteps = 0;
  body.onFelt = false;
  watch.stuck = 0;
  watch.hopLeft = seconds;
  watch.nudges++;
}

/** Gives the body the spin that turns its lowest face to the felt in `seconds`. */
function level(body: Body, seconds: number): void {
  const { qx, qy, qz, qw, bases } = body;
  let cosine = -1;
  let nx = 0;
  let ny = 0;
  for (let index = 0; index < bases.length; index++) {
    const { x, y, z } = bases[index]!;
    const tx = 2 * (qy * z - qz * y);
    const ty = 2 * (qz * x - qx * z);
    const tz = 2 * (qx * y - qy * x);
    const down = -(z + qw * tz + qx * ty - qy * tx);
    if (down > cosine) {
      cosine = down;
      nx = x + qw * tx + qy * tz - qz * ty;
      ny = y + qw * ty + qz * tx - qx * tz;
    }
  }
  // The axis n × down has length sin θ, and θ ≈ 3 sin θ / (2 + cos θ), within 5% at a right angle.
  const rate = 3 / (2 + cosine) / seconds;
  body.wx = -ny * rate;
  body.wy = nx * rate;
  body.wz = 0;
}
