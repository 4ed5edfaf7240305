import type { DieType } from '../dice/dieType';
import { type NotationError, formatNotation, parseNotation } from '../dice/notation';
import { Persisted, type Saver } from '../storage/persisted';
import { MAX_NAME_LENGTH } from '../storage/schemas';
import { MAX_RECENT, SETS_FORMAT, type SavedSet, type StoredSets } from './format';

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

const isSame = (a: readonly DieType[], b: readonly DieType[]) =>
  formatNotation(a) === formatNotation(b);

const unsavedRecent = ({ saved, recent }: StoredSets) =>
  recent.filter((dice) => !saved.some((set) => isSame(set.dice, dice)));

const isListed = ({ saved, recent }: StoredSets, dice: readonly DieType[]) =>
  [...recent, ...saved.map((set) => set.dice)].some((each) => isSame(each, dice));

/** A change to the saved sets is made only if it reaches storage. */
export class SetsStore {
  private readonly stored: Persisted<StoredSets>;

  constructor(private readonly saver: Saver) {
    this.stored = new Persisted(saver, SETS_FORMAT);
  }

  get saved(): readonly SavedSet[] {
    return this.stored.value.saved;
  }

  /** Recent handfuls that no saved set already holds. */
  get recent(): readonly DieType[][] {
    return unsavedRecent(this.stored.value);
  }

  /** The set that is referred to, if it still exists and has exactly these dice. */
  find({ setId, name }: SetReference, dice: readonly DieType[]): SavedSet | undefined {
    return this.saved.find(
      (set) => (setId ? set.id === setId : set.name === name) && isSame(set.dice, dice),
    );
  }

  /** A handful that is already listed keeps its place, so that no chip moves under a finger. */
  noteHandful(dice: DieType[]): void {
    if (isListed(this.stored.value, dice)) return;
    this.stored.update((sets) =>
      isListed(sets, dice)
        ? sets
        : { ...sets, recent: [dice, ...unsavedRecent(sets)].slice(0, MAX_RECENT) },
    );
  }

  /** Saves a new set, or changes the one with `id`. Returns the errors when it does neither. */
  save(fields: SetFields, id = this.saver.createId()): SetErrors | undefined {
    const name = fields.name.replace(/\s+/g, ' ').trim();
    const parsed = parseNotation(fields.notation);
    const isNewTo = (saved: readonly SavedSet[]) => !saved.some((set) => set.id === id);
    const errors: SetErrors = parsed.ok ? {} : { notation: parsed.error };
    if (name === '') errors.name = 'empty';
    if (name.length > MAX_NAME_LENGTH) errors.name = 'too-long';
    if (isNewTo(this.saved) && this.saved.length >= MAX_SETS) errors.set = 'no-room';
    if (errors.name || errors.set || !parsed.ok) return errors;

    const set = { id, name, dice: parsed.types };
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

  private changeSaved(change: (saved: SavedSet[]) => SavedSet[]): boolean {
    return this.stored.updateIfSaved((sets) => ({ ...sets, saved: change(sets.saved) }));
  }
}
