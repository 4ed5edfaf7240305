import { Fragment, type ReactNode } from 'react';
import { BREAK, Unbroken, unbroken } from './unbroken';

/** Notation or a list of remarks, as the children of a `Text` whose lines break only between items. */
export function wrapBetweenDice(text: string): ReactNode {
  return text.match(/.+?(?:[,·] |[+-]|$)/g)?.map((item, index) => (
    <Fragment key={index}>
      <Unbroken>{unbroken(item.trimEnd())}</Unbroken>
      {item.endsWith(' ') ? ' ' : BREAK}
    </Fragment>
  ));
}
