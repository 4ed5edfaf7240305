import { type DieResult, totalOf } from './result';

export const TRIGGERS = ['tap', 'shake'] as const;

export type Trigger = (typeof TRIGGERS)[number];

/** One entry of History. It may have taken several throws. */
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
  /** The dice that sat this roll out. They are no part of `total`. */
  held?: DieResult[];
}

export function combinedTotal({ total, held = [] }: Roll): number {
  return total + totalOf(held);
}
