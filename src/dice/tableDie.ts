import type { DieType } from './dieType';

export interface TableDie {
  id: string;
  type: DieType;
  addedAt: number;
  /** The value that the die shows. A die that has not been thrown has none. */
  value?: number;
  /** A held die keeps its value and sits out rolls. */
  held?: boolean;
}
