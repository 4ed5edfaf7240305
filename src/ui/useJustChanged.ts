import { useEffect, useState } from 'react';

/** True for `ms` after each change of `value`. */
export function useJustChanged(value: string | boolean | undefined, ms: number): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, settled, ms]);
  return value !== settled;
}
