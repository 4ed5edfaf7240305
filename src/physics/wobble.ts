import type { Body } from './body';
import { energyOf } from './energy';
import { MOTION, WOBBLE } from './tuning';

const { dt, gravity } = MOTION;
const { steepest, flattest, sinkRate, mostTurn, keptSpeed } = WOBBLE;
const { sqrt, min } = Math;

/**
 * A real coin does not slap flat: the point where it touches runs round its rim, faster as it gets
 * lower (Euler's disc). Impulses on a twelve-sided rim cannot follow that, so it is worked out
 * directly. This gives a coin that is falling flat the velocity for one step of that motion, in
 * place of its felt contacts. It returns false, and changes nothing, if the coin is bouncing or
 * touching anything else, too
 * steep or flat, or short of the energy.
 */
export function wobble(coin: Body): boolean {
  const { qx, qy, qz, qw, radius, innerRadius, inverseInertia } = coin;
  if (!coin.onFelt || coin.hasContact || coin.vz > 0) return false;
  // n is the normal of the upper cap, and its horizontal part is the sine of the tilt.
  const cap = qx * qx + qy * qy < 0.5 ? 2 : -2;
  const nx = cap * (qx * qz + qy * qw);
  const ny = cap * (qy * qz - qx * qw);
  const nz = cap * (0.5 - qx * qx - qy * qy);
  const sine = sqrt(nx * nx + ny * ny);
  if (sine > steepest || sine < flattest) return false;

  // Its weight swings n round the vertical at Ω, where Ω² = g r / (I sin θ). m is the next n, and t
  // is the tangent of half of the turn to it.
  const rim = sqrt(radius * radius - innerRadius * innerRadius);
  const way = coin.wx * nx + coin.wy * ny > 0 ? -1 : 1;
  const t = way * min(mostTurn, (dt / 2) * sqrt((gravity * rim * inverseInertia) / sine));
  const nextSine = sine - sinkRate * dt;
  const shrink = nextSine / sine / (1 + t * t);
  const mx = shrink * ((1 - t * t) * nx - 2 * t * ny);
  const my = shrink * ((1 - t * t) * ny + 2 * t * nx);
  const mz = sqrt(1 - nextSine * nextSine);

  // `move` turns a body through 2 atan(ω dt / 2), so this spin takes n exactly to m.
  const rate = 2 / dt / (1 + nx * mx + ny * my + nz * mz);
  const wx = rate * (ny * mz - nz * my);
  const wy = rate * (nz * mx - nx * mz);
  const wz = rate * (nx * my - ny * mx);
  const vx = keptSpeed * coin.vx;
  const vy = keptSpeed * coin.vy;
  const vz = (rim * nextSine + innerRadius * mz - coin.z) / dt;
  const energy = vx * vx + vy * vy + vz * vz + (wx * wx + wy * wy + wz * wz) / inverseInertia;
  if (energy + 2 * gravity * vz * dt > energyOf(coin)) return false;

  coin.vx = vx;
  coin.vy = vy;
  coin.vz = vz;
  coin.wx = wx;
  coin.wy = wy;
  coin.wz = wz;
  coin.feltContactCount = coin.feltApproach = 0;
  coin.endedHalfWobble = nx * mx < 0;
  return true;
}
