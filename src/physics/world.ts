import {
  type Body,
  type BodyState,
  accelerate,
  createBody,
  fallAsleep,
  move,
  watchForRest,
} from './body';
import { type ContactPool, createContactPool } from './contact';
import { collideWithFelt } from './feltCollision';
import { solveFelt } from './feltSolver';
import { collidePairs } from './pairCollision';
import { keepRolling, meetFelt } from './rolling';
import { type Separation, createSeparation } from './separation';
import type { Shape } from './shape';
import { bounce, bounceOffFelt, solveContacts } from './solver';
import { COLLISION, SOLVER } from './tuning';
import { type Box, collideWithWalls } from './wallCollision';
import { wobble } from './wobble';

const { deepOverlap, maxPasses } = COLLISION;
const { maxSweeps } = SOLVER;

export interface World {
  tray: Box;
  /** The bodies that can move. */
  bodies: Body[];
  /** Those and the fixed bodies, in the order in which they are searched for pairs. */
  row: Body[];
  contacts: ContactPool;
  separation: Separation;
}

/** Called once in a step, while each contact holds the impulse that it took. */
export type StepListener = (world: World) => void;

interface Part {
  shape: Shape;
  state: BodyState;
}

export function createWorld(tray: Box, parts: Part[], fixedParts: Part[] = []): World {
  const bodies = parts.map(({ shape, state }, index) => createBody(index, shape, state));
  const fixed = fixedParts.map(({ shape, state }, index) => {
    const body = createBody(bodies.length + index, shape, state);
    body.fixed = body.drowsy = true;
    fallAsleep(body);
    return body;
  });
  const capacity = COLLISION.spareContacts + COLLISION.contactsPerBody * bodies.length;
  const world = {
    tray,
    bodies,
    row: [...bodies, ...fixed],
    contacts: bodies[0]
      ? createContactPool(capacity, bodies[0])
      : { items: [], count: 0, deepest: 0 },
    separation: createSeparation(),
  };
  collide(world);
  return world;
}

/** Advances by one fixed step, and creates no object. */
export function step(world: World, onSolved?: StepListener): void {
  const { bodies, contacts } = world;
  const count = bodies.length;
  for (let index = 0; index < count; index++) {
    const body = bodies[index]!;
    if (body.asleep) continue;
    if (body.hasRim && wobble(body)) continue;
    accelerate(body);
    if (body.feltContactCount === 0) continue;
    meetFelt(body);
    // A body that touches something else too is solved together with it, below.
    if (!body.hasContact) solveFelt(body, maxSweeps);
  }
  if (contacts.count > 0) solveContacts(bodies, contacts);

  for (let index = 0; index < count; index++) {
    const body = bodies[index]!;
    if (body.asleep) continue;
    body.unsolvedUntil = -1;
    move(body);
    if (body.onFelt && body.feltApproach >= body.felt.bounceSpeed) bounceOffFelt(body);
  }
  if (contacts.count > 0) bounce(bodies, contacts);
  onSolved?.(world);

  for (let index = 0; index < count; index++) {
    const body = bodies[index]!;
    if (body.asleep) {
      body.quietSteps++;
      continue;
    }
    body.hasContact = body.squeezed = body.endedHalfWobble = false;
    body.unsolvedUntil = -1;
    if (body.leastEnergy > 0) keepRolling(body);
    watchForRest(body);
  }
  collide(world);
}

/**
 * Parts whatever overlaps and finds the next step's contacts. It comes last in a step, so the
 * poses that get drawn are the parted ones, and the tray comes last in it, so nothing escapes.
 */
export function collide(world: World): void {
  let passes = 0;
  do collideOnce(world);
  while (world.contacts.deepest > deepOverlap && ++passes < maxPasses);
}

function collideOnce({ tray, bodies, row, contacts, separation }: World): void {
  contacts.count = contacts.deepest = 0;
  if (row.length > 1) collidePairs(row, separation, contacts);
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    if (body.asleep) continue;
    const countBefore = contacts.count;
    collideWithWalls(body, tray, contacts);
    const lifted = collideWithFelt(body);
    if (lifted > contacts.deepest) contacts.deepest = lifted;
    if (body.drowsy) {
      fallAsleep(body);
      contacts.count = countBefore;
    }
  }
}
