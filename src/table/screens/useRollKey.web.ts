import { useEffect } from 'react';
import type * as native from './useRollKey';

/** Space rolls wherever the focus is, so it never adds a second die after a click on the first. */
export const useRollKey: typeof native.useRollKey = (enabled, roll) => {
  useEffect(() => {
    if (!enabled) return;
    const onKey = (event: KeyboardEvent) => {
      if (event.key !== ' ' || event.altKey || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) roll();
    };
    const listening = new AbortController();
    for (const type of ['keydown', 'keyup'] as const) {
      window.addEventListener(type, onKey, { capture: true, signal: listening.signal });
    }
    return () => listening.abort();
  }, [enabled, roll]);
};
