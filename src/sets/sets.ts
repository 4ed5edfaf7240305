import { z } from 'zod/v3';
import type { DieType } from '../dice/dieType';
import { formatNotation, parseNotation } from '../dice/notation';
import type { Format, Persisted, Saver } from '../storage/persisted';
import {
  MAX_NAME_LENGTH,
  fieldsOf,
  handfulSchema,
  idSchema,
  nameSchema,
  soundEntries,
} from '../storage/schemas';

const MAX_SETS = 50;
const MAX_RECENT = 5;

const setSchema = z.object({ id: idSchema, name: nameSchema, dice: handfulSchema });

export type SavedSet = z.infer<typeof setSchema>;

/** The set editor's fields as typed, or what is wrong with each. */
export interface SetFields {
  name: string;
  notation: string;
}

interface StoredSets {
  saved: SavedSet[];
  /** Newest first. */
  recent: DieType[][];
}

const FORMAT: Format<StoredSets> = {
  key: 'sets',
  version: 1,
  schema: z.object({
    saved: z.array(setSchema).max(MAX_SETS),
    recent: z.array(handfulSchema).max(MAX_RECENT),
  }),
  initial: { saved: [], recent: [] },
  salvage: (data) => ({
    saved: soundEntries(fieldsOf(data).saved, setSchema).slice(0, MAX_SETS),
    recent: soundEntries(fieldsOf(data).recent, handfulSchema).slice(0, MAX_RECENT),
  }),
};

function isAmong(handfuls: readonly DieType[][], dice: readonly DieType[]): boolean {
  return handfuls.map(formatNotation).includes(formatNotation(dice));
}

export class SetsStore {
  private readonly stored: Persisted<StoredSets>;

  constructor(
    saver: Saver,
    private readonly createId: () => string,
  ) {
    this.stored = saver.open(FORMAT);
  }

  get saved(): readonly SavedSet[] {
    return this.stored.value.saved;
  }

  /** Recent handfuls that no saved set already holds. */
  get recent(): readonly DieType[][] {
    const named = this.saved.map(({ dice }) => dice);
    return this.stored.value.recent.filter((dice) => !isAmong(named, dice));
  }

  /** A handful that is already listed keeps its place, so that no chip moves under a finger. */
  noteHandful(dice: DieType[]): void {
    if (isAmong([...this.recent, ...this.saved.map((set) => set.dice)], dice)) return;
    this.stored.update((sets) => ({
      ...sets,
      recent: [dice, ...this.recent].slice(0, MAX_RECENT),
    }));
  }

  /** Saves a new set, or changes the one with `id`. Returns the errors when it does neither. */
  save(fields: SetFields, id = this.createId()): Partial<SetFields> | undefined {
    const name = fields.name.replace(/\s+/g, ' ').trim();
    const parsed = parseNotation(fields.notation);
    const isNew = !this.saved.some((set) => set.id === id);
    const errors: Partial<SetFields> = parsed.ok ? {} : { notation: parsed.error };
    if (name === '') errors.name = 'Give the set a name';
    if (name.length > MAX_NAME_LENGTH) {
      errors.name = `A name can be at most ${MAX_NAME_LENGTH} characters long`;
    }
    if (isNew && this.saved.length >= MAX_SETS) {
      errors.name = `There is room for ${MAX_SETS} sets. Delete one first`;
    }
    if (errors.name || !parsed.ok) return errors;

    const set = { id, name, dice: parsed.types };
    this.changeSaved((saved) =>
      isNew ? [...saved, set] : saved.map((each) => (each.id === id ? set : each)),
    );
    return undefined;
  }

  delete(id: string): void {
    this.changeSaved((saved) => saved.filter((set) => set.id !== id));
  }

  move(id: string, places: number): void {
    this.changeSaved((saved) => {
      const from = saved.findIndex((set) => set.id === id);
      const others = saved.filter((set) => set.id !== id);
      others.splice(Math.max(0, from + places), 0, ...saved.filter((set) => set.id === id));
      return others;
    });
  }

  private changeSaved(change: (saved: SavedSet[]) => SavedSet[]): void {
    this.stored.update((sets) => ({ ...sets, saved: change(sets.saved) }));
  }
}
