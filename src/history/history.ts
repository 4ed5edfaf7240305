import type { Roll } from '../dice/roll';
import { Persisted, type Saver } from '../storage/persisted';
import { HISTORY_FORMAT, MAX_ROLLS, type StoredHistory } from './format';

export class HistoryStore {
  private readonly stored: Persisted<StoredHistory>;

  constructor(saver: Saver) {
    this.stored = new Persisted(saver, HISTORY_FORMAT);
  }

  /** Newest first. */
  get rolls(): readonly Roll[] {
    return this.stored.value.rolls;
  }

  /** Lists a roll once, however often it is reported. */
  record(roll: Roll): void {
    this.stored.update(
      (history) => ({ ...history, rolls: [roll, ...history.rolls].slice(0, MAX_ROLLS) }),
      roll.id,
    );
  }

  /** Gives a listed roll the workings of a new reading. Its results never change. */
  amend({ id, workings }: Roll): void {
    this.stored.update((history) => ({
      ...history,
      rolls: history.rolls.map((roll) => (roll.id === id ? { ...roll, workings } : roll)),
    }));
  }

  /** Returns false, and keeps the rolls, if that cannot be saved. */
  clear(): boolean {
    return this.stored.updateIfSaved((history) => ({ ...history, rolls: [] }));
  }
}
