import type { Body } from '../physics/body';
import { MOTION } from '../physics/tuning';
import { HOP } from './tuning';

const { dt, gravity } = MOTION;
const { leastRise, risePerWidth, flown, highPeak, aboveDice } = HOP;
const { sqrt, max } = Math;

/** How a knock on the tray moves one stuck die. */
export interface Hop {
  toX: number;
  toY: number;
  /** Until it lands. */
  secondsLeft: number;
  /** Whether it goes over other dice. */
  high: boolean;
}

/** Jolts the body barely off the felt, so that it lands flat just short of where it is going. */
export function startLowHop(body: Body, hop: Hop): void {
  const dx = hop.toX - body.x;
  const dy = hop.toY - body.y;
  launch(body, hop, leastRise + risePerWidth * sqrt(dx * dx + dy * dy));
  body.vx = (flown * dx) / hop.secondsLeft;
  body.vy = (flown * dy) / hop.secondsLeft;
  hop.high = false;
}

/** The last resort for a die that is hemmed in. It pops straight up, and crosses once it is clear. */
export function startHighHop(body: Body, hop: Hop): void {
  launch(body, hop, max(leastRise, highPeak - body.z));
  body.vx = body.vy = 0;
  hop.high = true;
}

/** Comes before each step of a hop. */
export function continueHop(body: Body, hop: Hop): void {
  const { secondsLeft } = hop;
  hop.secondsLeft -= dt;
  if (!hop.high || body.z < aboveDice || secondsLeft < 2 * dt) return;
  // At twice the mean speed that it needs, it slows evenly and comes straight down.
  body.vx = (2 * (hop.toX - body.x)) / secondsLeft;
  body.vy = (2 * (hop.toY - body.y)) / secondsLeft;
  level(body, secondsLeft);
}

function launch(body: Body, hop: Hop, rise: number): void {
  const fall = rise + body.z - body.innerRadius;
  body.vz = sqrt(2 * gravity * rise);
  body.quietSteps = 0;
  hop.secondsLeft = (body.vz + sqrt(2 * gravity * fall)) / gravity;
  level(body, hop.secondsLeft);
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
