import type * as native from './unbroken';

// A style in place of special characters keeps the text plain for copying and searching.

const AS_ONE = { display: 'inline-block', maxWidth: '100%' };

export const Unbroken: typeof native.Unbroken = ({ children }) => (
  <span style={AS_ONE}>{children}</span>
);

export const unbroken: typeof native.unbroken = (text) => text;

export const BREAK: typeof native.BREAK = <wbr />;
