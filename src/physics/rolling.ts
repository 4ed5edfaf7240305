import type { Body } from './body';
import { energyOf, scaleSpeed } from './energy';
import { MOTION, ROLLING } from './tuning';

// How a body rolls on the felt, beyond what pushing and gripping its corners gives.

const { dt, gravity } = MOTION;
const { hitSpeed, lossPerHit, leastClimb, mostSpeedUp } = ROLLING;
const { sqrt } = Math;

/** Comes before the impulses of a step in which the body has felt contacts. */
export function meetFelt(body: Body): void {
  const { felt, feltApproach } = body;
  // The felt's pile winds round a corner that spins on it like a top.
  body.wz *= 1 - felt.twistDrag * dt;
  if (feltApproach >= felt.bounceSpeed) body.mostEnergy = energyOf(body);
  if (feltApproach > hitSpeed && !body.hasRim) rollOverEdge(body);
}

/** After the impulses, speeds the body up to its `leastEnergy`, in the direction that it now has. */
export function keepRolling(body: Body): void {
  const factor = sqrt((body.leastEnergy - energyOfHeight(body)) / energyOf(body));
  if (factor > 1) scaleSpeed(body, factor < mostSpeedUp ? factor : mostSpeedUp);
  body.leastEnergy = 0;
}

function energyOfHeight(body: Body): number {
  return 2 * gravity * (body.z - body.innerRadius);
}

/**
 * Real dice have rounded edges, and roll on over them. These solids are sharp, and a sharp cube
 * loses 15/16 of its energy each time that it tips onto its next edge. So a die that is fast enough
 * to tip again keeps most of its rolling energy through a hit.
 */
function rollOverEdge(die: Body): void {
  const { vx, vy, wx, wy } = die;
  const rolling = vx * vx + vy * vy + (wx * wx + wy * wy) / die.inverseInertia;
  if (rolling < 2 * gravity * leastClimb * (die.radius - die.innerRadius)) return;
  die.leastEnergy = (1 - lossPerHit * ++die.rollingHits) * rolling + energyOfHeight(die);
}
