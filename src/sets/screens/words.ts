import type { Bag } from '../format';
import { MAX_NAME_LENGTH } from '../names';
import { MAX_BAGS, MAX_SETS, type SetsStore } from '../sets';

export const MESSAGES = {
  'too-long': `A name can be at most ${MAX_NAME_LENGTH} characters long`,
  'no-room': `There is room for ${MAX_SETS} sets in a bag. Delete one, or start another bag`,
  'no-bag': `There is room for ${MAX_BAGS} bags. Delete one first`,
  'not-saved': 'This was not saved. Storage is full or blocked, or the app needs an update.',
};

export const nameOfBag = ({ name }: Bag): string => name ?? 'My dice';

/** Someone who has only the bag that they started with just has sets. */
export function titleOfSets({ bag, bags }: SetsStore): string {
  return bags.length > 1 ? nameOfBag(bag) : (bag.name ?? 'Sets');
}

/** What the way to the list of bags is called. */
export const titleOfBags = ({ bags }: SetsStore): string => (bags.length > 1 ? 'Bags' : 'Games');
