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
import { collidePairs } from './pairCollision';
import { type Separation, createSeparation } from './separation';
import type { Shape } from './shape';
import { bounce, solveContacts } from './solver';
import { type Box, collideWithTray } from './trayCollision';
import { COLLISION } from './tuning';

const { deepOverlap, maxPasses } = COLLISION;

export interface World {
  tray: Box;
  /** The bodies that can move. */
  bodies: Body[];
  /** Those and the fixed bodies, in the order in which they are searched for pairs. */
  row: Body[];
  contacts: ContactPool;
  separation: Separation;
}

/** Told of each contact that pushed in a step, with the impulse that it took. */
export type ContactListener = (contacts: ContactPool) => void;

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

/** Advances by one fixed step, and allocates nothing. */
export function step(world: World, onSolved?: ContactListener): void {
  const { bodies, contacts } = world;
  const count = bodies.length;
  for (let index = 0; index < count; index++) {
    const body = bodies[index]!;
    if (!body.asleep) accelerate(body);
  }
  solveContacts(contacts);
  for (let index = 0; index < count; index++) {
    const body = bodies[index]!;
    body.unsolvedUntil = -1;
    if (!body.asleep) move(body);
  }
  bounce(contacts);
  onSolved?.(contacts);
  for (let index = 0; index < count; index++) {
    const body = bodies[index]!;
    if (body.asleep) body.quietSteps++;
    else watchForRest(body);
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
  collidePairs(row, separation, contacts);
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    if (body.asleep) continue;
    const countBefore = contacts.count;
    collideWithTray(body, tray, contacts);
    if (body.drowsy) {
      fallAsleep(body);
      contacts.count = countBefore;
    }
  }
}
