import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { BREAK, UNBROKEN, unbroken } from './unbroken';

/** Notation or a list of remarks, as the children of a `Text` whose lines break only between items. */
export function wrapBetweenDice(text: string): ReactNode {
  return text.match(/.+?(?:[,·] |[+-]|$)/g)?.map((item, index) => (
    <Fragment key={index}>
      <Text style={UNBROKEN}>{unbroken(item.trimEnd())}</Text>
      {item.endsWith(' ') ? ' ' : BREAK}
    </Fragment>
  ));
}
