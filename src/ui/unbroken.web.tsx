import { Fragment } from 'react';
import type * as native from './unbroken';

const NO_WRAP = { whiteSpace: 'nowrap' } as const;

/** A style in place of special characters keeps the text plain for copying and searching. */
export const unbroken: typeof native.unbroken = (pieces) =>
  pieces.map((piece, index) => (
    <Fragment key={index}>
      <span style={NO_WRAP}>{piece.trimEnd()}</span>
      {piece.endsWith(' ') ? ' ' : <wbr />}
    </Fragment>
  ));
