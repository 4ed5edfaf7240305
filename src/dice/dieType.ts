/** Smallest first, which is the order of the die buttons and of notation. */
export const DIE_TYPES = ['d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd20', 'd100'] as const;

export type DieType = (typeof DIE_TYPES)[number];

/** One physical object on the table. A d100 is a `tens` body and a `units` body. */
export const BODY_KINDS = ['d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd20', 'tens', 'units'] as const;

export type BodyKind = (typeof BODY_KINDS)[number];

export const MAX_BODIES = 30;

export function sidesOf(type: DieType): number {
  return Number(type.slice(1));
}

export function bodyKindsOf(type: DieType): BodyKind[] {
  return type === 'd100' ? ['tens', 'units'] : [type];
}

export function countBodies(types: readonly DieType[]): number {
  return types.reduce((count, type) => count + bodyKindsOf(type).length, 0);
}

export function fitsOnTable(types: readonly DieType[]): boolean {
  return countBodies(types) <= MAX_BODIES;
}
