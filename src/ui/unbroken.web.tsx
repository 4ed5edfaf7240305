import type * as native from './unbroken';

// A style in place of special characters keeps the text plain for copying and searching.

export const UNBROKEN: object = { display: 'inline-block', maxWidth: '100%' };

export const unbroken: typeof native.unbroken = (text) => text;

export const BREAK: typeof native.BREAK = <wbr />;
