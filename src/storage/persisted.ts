import { action, makeObservable, observableRef } from 'mobx';
import { z } from 'zod/v3';
import type { KeyValueStorage } from '../platform/services';

/** How one kind of data is stored: under its own key, as JSON of `{version, data}`. */
export interface Format<T> {
  key: string;
  version: number;
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  initial: T;
  /** Rescues the sound parts of data that fails the schema. Without it, `initial` is used. */
  salvage?: (data: unknown) => T;
}

/** Several times the longest value the app writes. Anything longer is damage and is not parsed. */
const MAX_STORED_LENGTH = 500_000;

const envelope = z.object({ version: z.number(), data: z.unknown() });

function unwrap(text: string, version: number): unknown {
  if (text.length > MAX_STORED_LENGTH) return undefined;
  try {
    const stored = envelope.parse(JSON.parse(text));
    return stored.version === version ? stored.data : undefined;
  } catch {
    return undefined;
  }
}

/** An observable value that is saved on every change and follows other browser tabs. */
export class Persisted<T> {
  value: T;
  /** The text last read or written, which tells another tab's change from our own. */
  private text: string | undefined;

  constructor(
    private readonly saver: Saver,
    private readonly format: Format<T>,
  ) {
    this.value = format.initial;
    this.refresh();
    makeObservable(this, { value: observableRef, refresh: action, update: action });
  }

  /**
   * Applies a change to the newest stored value, so that no other tab's work is overwritten.
   * Returns whether it reached storage; it holds in memory either way.
   */
  update(change: (value: T) => T): boolean {
    this.refresh();
    this.value = change(this.value);
    const text = JSON.stringify({ version: this.format.version, data: this.value });
    const saved = this.saver.write(this.format.key, text);
    if (saved) this.text = text;
    return saved;
  }

  refresh(): void {
    const text = this.saver.read(this.format.key);
    if (text === undefined || text === this.text) return;
    this.text = text;
    const { key, version, schema, salvage, initial } = this.format;
    const data = unwrap(text, version);
    const parsed = schema.safeParse(data);
    if (!parsed.success) this.saver.write(`${key}.unreadable`, text);
    this.value = parsed.success ? parsed.data : (salvage?.(data) ?? initial);
  }
}

/** The stores' one way to storage. A failed write never throws, and the user is told once. */
export class Saver {
  private hasFailed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFirstFailure: () => void,
  ) {}

  open<T>(format: Format<T>): Persisted<T> {
    const persisted = new Persisted(this, format);
    this.storage.onExternalChange((key) => {
      if (key === format.key) persisted.refresh();
    });
    return persisted;
  }

  read(key: string): string | undefined {
    return this.storage.get(key);
  }

  write(key: string, text: string): boolean {
    try {
      this.storage.set(key, text);
      return true;
    } catch {
      if (!this.hasFailed) this.onFirstFailure();
      this.hasFailed = true;
      return false;
    }
  }
}
