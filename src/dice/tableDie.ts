import type { DieColor } from './dieColor';
import type { DieType } from './dieType';

export interface TableDie {
  id: string;
  type: DieType;
  addedAt: number;
  /** The value that the die shows. A die that has not been thrown has none. */
  value?: number;
  /** The faces that it showed before that in the same roll, when a rule threw it again. */
  earlier?: number[];
  /** Which of the formula's dice terms it is thrown for, counting on through any repetitions. */
  term?: number;
  /** The colour of a die that belongs to no term. */
  color?: DieColor;
  /** A held die keeps its value and sits out rolls. */
  held?: boolean;
}
