import type { Dialect } from 'kysely';
import type { Database } from './schema';

/** What differs between SQLite and PostgreSQL, for the database at one location. */
export interface Engine {
  /** The location for a message, with no password. */
  readonly place: string;
  /** Whether connecting would leave a new, empty database behind. */
  isAbsent?(): boolean;
  connect(): Dialect;
  /** Runs `migrate` so that an interruption leaves none of it done. */
  migrateWhole(db: Database, migrate: () => Promise<void>): Promise<void>;
  /** Throws when the disk is full, where that can be seen from here. */
  checkRoom?(): void;
  backUp(file: string): Promise<void>;
  /** Fills a location that has no tables yet. */
  restore(file: string): Promise<void>;
}
