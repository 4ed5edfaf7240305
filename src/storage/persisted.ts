import { action, makeObservable, observableRef } from 'mobx';
import type { KeyValueStorage } from '../platform/services';
import { type Format, type Stored, decode, nothingStored } from './format';

/** Storage is full or blocked, or the key holds a newer release's data. */
export type SaveFailure = 'storage' | 'newer';

/** What every stored value shares. */
export interface Saver {
  storage: KeyValueStorage;
  createId(): string;
  onFailure(failure: SaveFailure): void;
}

interface Change<T> {
  id: string;
  apply: (data: T) => T;
  /** The lowest revision that it has been applied to. */
  revision: number;
}

/** How many of its latest changes a stored value lists. */
const LISTED_CHANGES = 20;

/**
 * An observable value that is saved on every change and follows other browser tabs.
 *
 * Browser storage has no lock, so of two writes in the same instant one is lost. Each write
 * therefore lists the changes that it includes, and a tab makes again any of its own that are missing.
 */
export class Persisted<T> {
  private stored: Stored<T>;
  /** The text last read or written, which tells another tab's write from our own. */
  private text: string | undefined;
  private isNewer = false;
  private own: Change<T>[] = [];

  constructor(
    private readonly saver: Saver,
    private readonly format: Format<T>,
  ) {
    this.stored = nothingStored(format);
    this.read();
    makeObservable<this, 'stored' | 'follow'>(this, {
      stored: observableRef,
      follow: action,
      update: action,
      updateIfSaved: action,
    });
    saver.storage.onExternalChange((key) => {
      if (key === format.key) this.follow();
    });
  }

  get value(): T {
    return this.stored.data;
  }

  /**
   * Changes the newest stored value, and returns whether that reached storage. It holds in memory
   * either way. `apply` may run again later, so it must do nothing else. Changes that are given
   * the same `id` are made once, whichever tabs or launches ask for them.
   */
  update(apply: (data: T) => T, id = this.saver.createId()): boolean {
    this.read();
    this.make({ id, apply, revision: this.stored.revision });
    return this.write();
  }

  /** Like `update`, but a change that cannot be saved is not made at all. */
  updateIfSaved(apply: (data: T) => T): boolean {
    this.read();
    const { stored, own } = this;
    const saved = this.update(apply);
    if (!saved) Object.assign(this, { stored, own });
    return saved;
  }

  private follow(): void {
    if (this.read()) this.write();
  }

  /** Returns false if the value includes the change already. */
  private make({ id, apply, revision }: Change<T>): boolean {
    const { stored } = this;
    const listedAt = stored.changes.indexOf(id);
    const madeAt = stored.revision - (listedAt < 0 ? 0 : stored.changes.length - listedAt);
    const change = { id, apply, revision: Math.min(revision, madeAt) };
    this.own = [...this.own, change].slice(-LISTED_CHANGES);
    if (listedAt >= 0) return false;
    this.stored = {
      ...stored,
      data: apply(stored.data),
      revision: stored.revision + 1,
      changes: [...stored.changes, id].slice(-LISTED_CHANGES),
    };
    return true;
  }

  /** Takes in what another tab wrote. Returns whether it lacked a change of ours. */
  private read(): boolean {
    const text = this.saver.storage.get(this.format.key);
    if (text === undefined || text === this.text) return false;
    const { stored, condition } = decode(this.format, text);
    if (condition === 'damaged') {
      succeeds(() => this.saver.storage.set(`${this.format.key}.unreadable`, text));
    }
    // Older changes have left the list, and a value with no list says nothing of any.
    const checkable = this.own.filter(
      ({ revision }) => stored.changes.length > 0 && stored.revision - revision < LISTED_CHANGES,
    );
    Object.assign(this, { text, stored, isNewer: condition === 'newer', own: [] });
    return checkable.filter((change) => this.make(change)).length > 0;
  }

  private write(): boolean {
    const save = () => {
      const text = JSON.stringify(this.stored);
      this.saver.storage.set(this.format.key, text);
      this.text = text;
    };
    const saved = !this.isNewer && succeeds(save);
    if (!saved) this.saver.onFailure(this.isNewer ? 'newer' : 'storage');
    return saved;
  }
}

function succeeds(work: () => void): boolean {
  try {
    work();
    return true;
  } catch {
    return false;
  }
}
