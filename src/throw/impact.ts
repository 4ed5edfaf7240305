import type { ContactPool } from '../physics/contact';
import type { Surface } from '../physics/tuning';
import { IMPACT } from './tuning';

const { audibleSpeed, faintest, hardest, maxPerFrame } = IMPACT;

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
}

export function createImpacts(): Impact[] {
  return Array.from({ length: maxPerFrame }, () => ({ surface: 'felt', coin: false, strength: 0 }));
}

/** Logs a step's hits. Corners of one die that land together are adjacent, and make one hit. */
export function logImpacts(log: ImpactLog, { items, count }: ContactPool, coins: boolean[]): void {
  let impulse = 0;
  for (let index = 0; index < count; index++) {
    const contact = items[index]!;
    if (contact.approach > audibleSpeed) impulse += contact.impulse;
    if (impulse === 0) continue;
    const { a, b, surface } = contact;
    const next = index + 1 < count ? items[index + 1]! : null;
    if (next !== null && next.a === a && next.b === b && next.surface === surface) continue;

    const strength = impulse < hardest ? (impulse - faintest) / (hardest - faintest) : 1;
    impulse = 0;
    if (strength <= 0) continue;
    const impact = log.impactCount < maxPerFrame ? log.impacts[log.impactCount++]! : null;
    const slot = impact ?? weakestOf(log.impacts);
    if (impact === null && slot.strength >= strength) continue;
    slot.surface = surface.name;
    slot.coin = coins[a.index]! || (b !== null && coins[b.index]!);
    slot.strength = strength;
  }
}

function weakestOf(impacts: Impact[]): Impact {
  let weakest = impacts[0]!;
  for (let index = 1; index < impacts.length; index++) {
    if (impacts[index]!.strength < weakest.strength) weakest = impacts[index]!;
  }
  return weakest;
}
