import { computed, makeObservable } from 'mobx';
import type { Formula } from '../dice/formula';
import type { NotationError } from '../dice/notation/errors';
import { formatNotation } from '../dice/notation/format';
import { parseNotation } from '../dice/notation/parse';
import { Persisted, type Saver } from '../storage/persisted';
import {
  type Bag,
  FIRST_BAG,
  MAX_RECENT,
  type Rollable,
  SETS_FORMAT,
  type StoredBags,
  type StoredFormula,
  type StoredSet,
  fromStored,
  toStored,
} from './format';
import { cleanName, freeName, isTooLong } from './names';

export const MAX_BAGS = 20;

/** In one bag. */
export const MAX_SETS = 50;

/** The set editor's fields, as typed. */
export interface SetFields {
  name: string;
  notation: string;
}

/** Why a set was not saved. */
export interface SetErrors {
  name?: 'too-long';
  notation?: NotationError;
  set?: 'no-room' | 'not-saved';
}

/** How a table or a roll refers to a saved set: by its ID where that is known, or else its name. */
export interface SetReference {
  setId?: string;
  name?: string;
}

/** A set to put in a bag. It takes the place of the one with its `id`, if there is one. */
export type NewSet = Omit<Rollable, 'notation'>;

export interface SavedSet extends Rollable {
  id: string;
}

const opened = (set: StoredSet) => fromStored(set) as SavedSet;

const lists = (formulas: readonly StoredFormula[], notation: string) =>
  formulas.some((each) => fromStored(each).notation === notation);

const unsavedRecent = ({ saved, recent }: Bag) =>
  recent.filter((each) => !lists(saved, fromStored(each).notation));

const holds = ({ saved }: Bag, id: string) => saved.some((set) => set.id === id);

const withSet = (bag: Bag, set: StoredSet): Bag => ({
  ...bag,
  saved: holds(bag, set.id)
    ? bag.saved.map((each) => (each.id === set.id ? { ...each, ...set } : each))
    : [...bag.saved, set],
});

/** The bags and their sets. A change to either is made only if it reaches storage. */
export class SetsStore {
  private readonly stored: Persisted<StoredBags>;

  constructor(private readonly saver: Saver) {
    this.stored = new Persisted(saver, SETS_FORMAT);
    makeObservable(this, { bag: computed, saved: computed, recent: computed, rollables: computed });
  }

  get bags(): readonly Bag[] {
    return this.stored.value.bags;
  }

  /** The one in use. */
  get bag(): Bag {
    return this.bags.find(({ id }) => id === this.stored.value.inUse) ?? this.bags[0]!;
  }

  get saved(): SavedSet[] {
    return this.bag.saved.map(opened);
  }

  /** Recent handfuls that no set of the bag already holds. */
  get recent(): readonly Rollable[] {
    return unsavedRecent(this.bag).map(fromStored);
  }

  /** What Table offers: the sets, then the recent handfuls. */
  get rollables(): readonly Rollable[] {
    return [...this.saved, ...this.recent];
  }

  get hasRoomForSet(): boolean {
    return this.bag.saved.length < MAX_SETS;
  }

  get hasRoomForBag(): boolean {
    return this.bags.length < MAX_BAGS;
  }

  /** The set that is referred to, if some bag still has it with exactly this formula. */
  find({ setId, name }: SetReference, formula: Formula): SavedSet | undefined {
    const notation = formatNotation(formula);
    return [this.bag, ...this.bags]
      .flatMap(({ saved }) => saved)
      .filter((set) => (setId ? set.id === setId : name && set.name === name))
      .map(opened)
      .find((set) => set.notation === notation);
  }

  /** A handful that is already listed keeps its place, so that no chip moves under a finger. */
  noteHandful(formula: Formula): void {
    const notation = formatNotation(formula);
    const isListed = ({ saved, recent }: Bag) => lists([...recent, ...saved], notation);
    if (isListed(this.bag)) return;
    const stored = toStored(formula);
    const entry = stored.notation ? stored : stored.dice;
    this.stored.update(
      changingBag(this.bag.id, (bag) =>
        isListed(bag)
          ? bag
          : { ...bag, recent: [entry, ...unsavedRecent(bag)].slice(0, MAX_RECENT) },
      ),
    );
  }

  /** Saves a new set, or changes the one with `id`. Returns the errors when it does neither. */
  save(fields: SetFields, id = this.saver.createId()): SetErrors | undefined {
    const name = cleanName(fields.name);
    const { formula, error } = parseNotation(fields.notation);
    const home = this.bags.find((bag) => holds(bag, id));
    const errors: SetErrors = error ? { notation: error } : {};
    if (isTooLong(name)) errors.name = 'too-long';
    if (!home && !this.hasRoomForSet) errors.set = 'no-room';
    if (errors.name || errors.set || !formula) return errors;
    return this.put([{ id, name, formula }], home) ? undefined : { set: 'not-saved' };
  }

  put(sets: readonly NewSet[], { id } = this.bag): boolean {
    const stored = sets.map((set) => this.packed(set));
    return this.stored.updateIfSaved(changingBag(id, (bag) => stored.reduce(withSet, bag)));
  }

  delete(id: string): boolean {
    return this.changeSets((saved) => saved.filter((set) => set.id !== id));
  }

  move(id: string, toIndex: number): boolean {
    return this.changeSets((saved) => {
      const others = saved.filter((set) => set.id !== id);
      others.splice(Math.max(0, toIndex), 0, ...saved.filter((set) => set.id === id));
      return others;
    });
  }

  switchTo(inUse: string): void {
    this.stored.update((stored) => ({ ...stored, inUse }));
  }

  /** Makes a bag and switches to it. A first bag that was never used becomes this one. */
  addBag(name: string, sets: readonly NewSet[]): boolean {
    const created = { ...FIRST_BAG, id: this.saver.createId() };
    const saved = sets.map((set) => this.packed(set));
    const add = (stored: StoredBags) => {
      const unused = stored.bags.find((bag) => !bag.name && bag.saved.length === 0);
      const others = stored.bags.filter((bag) => bag !== unused);
      const bag = { ...(unused ?? created), name: freeName(name, namesOf(others)), saved };
      return { ...stored, bags: [...others, bag], inUse: bag.id };
    };
    return this.hasRoomForBag && this.stored.updateIfSaved(add);
  }

  renameBag(id: string, wanted: string): boolean {
    const name = freeName(wanted, namesOf(this.bags.filter((bag) => bag.id !== id)));
    return this.stored.updateIfSaved(changingBag(id, (bag) => ({ ...bag, name })));
  }

  deleteBag(id: string): boolean {
    return this.stored.updateIfSaved((stored) => {
      const bags = stored.bags.filter((bag) => bag.id !== id);
      return { ...stored, bags: bags.length > 0 ? bags : [FIRST_BAG] };
    });
  }

  private packed({ id = this.saver.createId(), name, formula }: NewSet): StoredSet {
    return { id, name, ...toStored(formula) };
  }

  /** In every bag, since another tab may have switched bags. */
  private changeSets(change: (saved: StoredSet[]) => StoredSet[]): boolean {
    return this.stored.updateIfSaved((stored) => ({
      ...stored,
      bags: stored.bags.map((bag) => ({ ...bag, saved: change(bag.saved) })),
    }));
  }
}

function namesOf(bags: readonly Bag[]) {
  return bags.map(({ name }) => name);
}

function changingBag(id: string, change: (bag: Bag) => Bag) {
  return (stored: StoredBags): StoredBags => ({
    ...stored,
    bags: stored.bags.map((bag) => (bag.id === id ? change(bag) : bag)),
  });
}
