import { formatNotation } from '../../dice/notation/format';
import { MAX_SETS, type NewSet, type SavedSet } from '../sets';

/** A `namesake` has the name of a set in the bag, and other dice. */
export type Fate = 'new' | 'present' | 'namesake' | 'replaces' | 'no-room';

export interface PlannedSet extends NewSet {
  fate: Fate;
}

export const isTaken = ({ fate }: PlannedSet): boolean => fate !== 'present' && fate !== 'no-room';

/** What importing would do with each pasted set. No set of the bag is replaced twice. */
export function planImport(
  pasted: readonly NewSet[],
  inBag: readonly SavedSet[],
  mayReplace: boolean,
): PlannedSet[] {
  const unclaimed = new Set(inBag);
  function claim(suits: (set: SavedSet) => boolean): SavedSet | undefined {
    const found = [...unclaimed].find(suits);
    if (found) unclaimed.delete(found);
    return found;
  }
  const twins = pasted.map(({ name, formula }) =>
    claim((set) => set.name === name && set.notation === formatNotation(formula)),
  );

  let room = MAX_SETS - inBag.length;
  return pasted.map((set, index) => {
    if (twins[index]) return { ...set, fate: 'present' };
    const namesake = claim(({ name }) => name !== undefined && name === set.name);
    if (namesake && mayReplace) return { ...set, id: namesake.id, fate: 'replaces' };
    return { ...set, fate: room-- <= 0 ? 'no-room' : namesake ? 'namesake' : 'new' };
  });
}
