import { computed, makeObservable } from 'mobx';
import type { Formula } from '../dice/formula';
import type { NotationError } from '../dice/notation/errors';
import { formatNotation } from '../dice/notation/format';
import { parseNotation } from '../dice/notation/parse';
import { Persisted, type Saver } from '../storage/persisted';
import { MAX_NAME_LENGTH } from '../storage/schemas';
import {
  MAX_RECENT,
  SETS_FORMAT,
  type StoredSet,
  type StoredFormula,
  type StoredSets,
  fromStored,
  toStored,
} from './format';

export const MAX_SETS = 50;

/** The set editor's fields, as typed. */
export interface SetFields {
  name: string;
  notation: string;
}

/** Why a set was not saved. */
export interface SetErrors {
  name?: 'empty' | 'too-long';
  notation?: NotationError;
  set?: 'no-room' | 'not-saved';
}

/** How a table or a roll refers to a saved set: by its ID where that is known, or else its name. */
export interface SetReference {
  setId?: string;
  name?: string;
}

export interface SavedSet {
  id: string;
  name: string;
  formula: Formula;
}

const notationOf = (stored: StoredFormula) => formatNotation(fromStored(stored));

function unsavedRecent({ saved, recent }: StoredSets): StoredFormula[] {
  const named = saved.map(notationOf);
  return recent.filter((each) => !named.includes(notationOf(each)));
}

const isListed = ({ saved, recent }: StoredSets, notation: string) =>
  [...recent, ...saved].some((each) => notationOf(each) === notation);

/** A change to the saved sets is made only if it reaches storage. */
export class SetsStore {
  private readonly stored: Persisted<StoredSets>;

  constructor(private readonly saver: Saver) {
    this.stored = new Persisted(saver, SETS_FORMAT);
    makeObservable(this, { saved: computed, recent: computed });
  }

  get saved(): readonly SavedSet[] {
    return this.stored.value.saved.map((set) => ({
      id: set.id,
      name: set.name,
      formula: fromStored(set),
    }));
  }

  /** Recent handfuls that no saved set already holds. */
  get recent(): readonly Formula[] {
    return unsavedRecent(this.stored.value).map(fromStored);
  }

  /** The set that is referred to, if it still exists and has exactly this formula. */
  find({ setId, name }: SetReference, formula: Formula): SavedSet | undefined {
    return this.saved.find(
      (set) =>
        (setId ? set.id === setId : set.name === name) &&
        formatNotation(set.formula) === formatNotation(formula),
    );
  }

  /** A handful that is already listed keeps its place, so that no chip moves under a finger. */
  noteHandful(formula: Formula): void {
    const notation = formatNotation(formula);
    if (isListed(this.stored.value, notation)) return;
    const stored = toStored(formula);
    const entry = stored.notation ? stored : stored.dice;
    this.stored.update((sets) =>
      isListed(sets, notation)
        ? sets
        : { ...sets, recent: [entry, ...unsavedRecent(sets)].slice(0, MAX_RECENT) },
    );
  }

  /** Saves a new set, or changes the one with `id`. Returns the errors when it does neither. */
  save(fields: SetFields, id = this.saver.createId()): SetErrors | undefined {
    const name = fields.name.replace(/\s+/g, ' ').trim();
    const parsed = parseNotation(fields.notation);
    const isNewTo = (saved: readonly { id: string }[]) => !saved.some((set) => set.id === id);
    const errors: SetErrors = parsed.formula ? {} : { notation: parsed.error };
    if (name === '') errors.name = 'empty';
    if (name.length > MAX_NAME_LENGTH) errors.name = 'too-long';
    if (isNewTo(this.saved) && this.saved.length >= MAX_SETS) errors.set = 'no-room';
    if (errors.name || errors.set || !parsed.formula) return errors;

    const set = { id, name, ...toStored(parsed.formula) };
    const done = this.changeSaved((saved) =>
      isNewTo(saved)
        ? [...saved, set]
        : saved.map((each) => (each.id === id ? { ...each, ...set } : each)),
    );
    return done ? undefined : { set: 'not-saved' };
  }

  delete(id: string): boolean {
    return this.changeSaved((saved) => saved.filter((set) => set.id !== id));
  }

  move(id: string, places: number): boolean {
    return this.changeSaved((saved) => {
      const from = saved.findIndex((set) => set.id === id);
      const others = saved.filter((set) => set.id !== id);
      others.splice(Math.max(0, from + places), 0, ...saved.filter((set) => set.id === id));
      return others;
    });
  }

  private changeSaved(change: (saved: StoredSet[]) => StoredSet[]): boolean {
    return this.stored.updateIfSaved((sets) => ({ ...sets, saved: change(sets.saved) }));
  }
}
