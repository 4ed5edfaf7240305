import type { Body } from '../physics/body';
import { MOTION } from '../physics/tuning';
import type { World } from '../physics/world';
import { chooseClearing, isWayBlocked } from './clearing';
import { type Hop, continueHop, startHighHop, startLowHop } from './hop';
import { CLEARING, NUDGE } from './tuning';

const { dt } = MOTION;
const { lift, stuckSpeed, stuckSpin, sinkingSpeed, patience, nearlyStuck, lowHops } = NUDGE;
const { roomForLowHop, roomForHighHop } = CLEARING;

/** What is remembered about one body between steps. */
export interface Watch extends Hop {
  /** For how long it has been stuck, in seconds. */
  stuck: number;
  nudges: number;
}

export function createWatch(): Watch {
  return { stuck: 0, nudges: 0, toX: 0, toY: 0, secondsLeft: 0, high: false };
}

/**
 * Times how long each die has been stuck, and returns whether one has run out of patience. A die's
 * centre is lowest when it lies flat on a face that can be read, so its height alone shows a lean,
 * a coin on its rim or a die on top of another, and no label is ever looked at. A die that is
 * squeezed into too narrow a gap is stuck too.
 */
export function watchForStuckDice({ bodies }: World, watches: Watch[]): boolean {
  let found = false;
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    const watch = watches[index]!;
    if (watch.secondsLeft > 0) continueHop(body, watch);
    if (body.z - body.innerRadius < lift && !body.squeezed) watch.stuck = 0;
    else if (body.quietSteps > 0 || (!mayTeeter(body, watch) && isHeldUp(body))) {
      watch.stuck += dt;
      if (watch.stuck >= patience) found = true;
    }
  }
  return found;
}

/** What one knock on the tray does: all the stuck dice hop toward free felt together. */
export function nudgeStuckDice(world: World, watches: Watch[]): void {
  for (let index = 0; index < watches.length; index++) {
    const body = world.bodies[index]!;
    const watch = watches[index]!;
    if (watch.stuck < nearlyStuck) continue;
    chooseClearing(world, watches, body, roomForLowHop);
    if (watch.nudges < lowHops && !isWayBlocked(world, body, watch)) {
      startLowHop(body, watch);
    } else {
      chooseClearing(world, watches, body, roomForHighHop);
      startHighHop(body, watch);
    }
    watch.stuck = 0;
    watch.nudges++;
  }
}

/** A die that touches only the felt is left to fall by itself, unless it has been stuck before. */
function mayTeeter(body: Body, watch: Watch): boolean {
  return body.leanSteps === 0 && !body.squeezed && watch.nudges === 0;
}

function isHeldUp({ vx, vy, vz, wx, wy }: Body): boolean {
  return (
    vz > -sinkingSpeed &&
    vx * vx + vy * vy + vz * vz < stuckSpeed * stuckSpeed &&
    wx * wx + wy * wy < stuckSpin * stuckSpin
  );
}
