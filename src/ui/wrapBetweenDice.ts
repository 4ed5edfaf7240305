import type { ReactNode } from 'react';
import { unbroken } from './unbroken';

/** A breakdown or notation, as the children of a `Text` whose lines break only between dice. */
export function wrapBetweenDice(text: string): ReactNode {
  // The plus inside a d100's `47 (40+7)` is part of one die.
  return unbroken(text.match(/.+?(?:[,·] |\+(?!\d\))|$)/g) ?? []);
}
