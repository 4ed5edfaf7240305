import type { DieResult } from './result';

export type Trigger = 'tap' | 'shake';

export interface Roll {
  id: string;
  createdAt: string;
  trigger: Trigger;
  /** The thrown dice. */
  results: DieResult[];
  total: number;
  skinId: string;
  /** The saved set that was thrown. */
  name?: string;
  /** The dice that sat this throw out. They are no part of `total`. */
  held?: DieResult[];
}
