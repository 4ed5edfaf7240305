import type * as native from './textScale';

const DEFAULT_FONT_SIZE = 16;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** Follows the browser's font-size setting, which sizes in pixels would otherwise ignore. */
export const useTextScale: typeof native.useTextScale = () => scale;
