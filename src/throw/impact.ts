import type { Body } from '../physics/body';
import type { ContactPool } from '../physics/contact';
import type { Surface } from '../physics/tuning';
import type { World } from '../physics/world';
import { IMPACT } from './tuning';

const { audibleSpeed, faintest, hardest, knock, wobblePerHeight, maxPerFrame } = IMPACT;

/** A hit hard enough to hear. Resting weight is never one. */
export interface Impact {
  /** What the die struck. */
  surface: Surface['name'];
  /** Whether a coin took part. */
  coin: boolean;
  /** From 0, barely audible, to 1, the hardest hit of a strong throw. */
  strength: number;
}

/** The first `impactCount` of `impacts` are current. Their storage is reused. */
export interface ImpactLog {
  impacts: Impact[];
  impactCount: number;
  /** For each body, the impulse so far of a hit on the felt that will end in the next step. */
  unfinishedHits: number[];
}

export function createImpactLog(bodyCount: number): ImpactLog {
  const blank = (): Impact => ({ surface: 'felt', coin: false, strength: 0 });
  return {
    impacts: Array.from({ length: maxPerFrame }, blank),
    impactCount: 0,
    unfinishedHits: Array<number>(bodyCount).fill(0),
  };
}

/** Logs a step's hits. Corners of one die that land together make one hit. */
export function logImpacts(log: ImpactLog, { bodies, contacts }: World): void {
  for (let index = 0; index < bodies.length; index++) {
    const body = bodies[index]!;
    const hitsFelt = body.onFelt && body.feltApproach > audibleSpeed;
    if (hitsFelt || log.unfinishedHits[index]! > 0) logFeltHit(log, body);
    if (body.endedHalfWobble) logHit(log, 'felt', true, wobblePerHeight * body.z);
  }
  if (contacts.count > 0) logContacts(log, contacts);
}

/** A knock on the tray sounds like a hit on its wall. */
export function logKnock(log: ImpactLog): void {
  logHit(log, 'wall', false, knock);
}

/** The solver often slows a corner in one step and stops it in the next. That is one hit too. */
function logFeltHit(log: ImpactLog, body: Body): void {
  const earlier = log.unfinishedHits[body.index]!;
  let impulse = earlier;
  let unfinished = false;
  for (let index = 0; index < body.feltContactCount; index++) {
    const contact = body.feltContacts[index]!;
    if (contact.approach <= audibleSpeed || contact.impulse === 0) continue;
    impulse += contact.impulse;
    if (contact.target < -audibleSpeed && earlier === 0) unfinished = true;
  }
  log.unfinishedHits[body.index] = unfinished ? impulse : 0;
  if (!unfinished) logHit(log, 'felt', body.hasRim, impulse);
}

/** The contacts of one die with one wall are adjacent. */
function logContacts(log: ImpactLog, { items, count }: ContactPool): void {
  let impulse = 0;
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    if (contact.approach > audibleSpeed) impulse += contact.impulse;
    if (impulse === 0) continue;
    const { a, b, surface } = contact;
    const next = index + 1 < count ? items[index + 1]! : null;
    if (next !== null && next.a === a && next.b === b && next.surface === surface) continue;
    logHit(log, surface.name, a.hasRim || (b !== null && b.hasRim), impulse);
    impulse = 0;
  }
}

function logHit(log: ImpactLog, surface: Impact['surface'], coin: boolean, impulse: number): void {
  if (impulse <= faintest) return;
  const strength = impulse < hardest ? (impulse - faintest) / (hardest - faintest) : 1;
  const unused = log.impactCount < maxPerFrame ? log.impacts[log.impactCount++]! : null;
  const slot = unused ?? weakestOf(log.impacts);
  if (unused === null && slot.strength >= strength) return;
  slot.surface = surface;
  slot.coin = coin;
  slot.strength = strength;
}

function weakestOf(impacts: Impact[]): Impact {
  let weakest = impacts[0]!;
  for (let index = 1; index < impacts.length; index++) {
    if (impacts[index]!.strength < weakest.strength) weakest = impacts[index]!;
  }
  return weakest;
}
