import { useEffect, useMemo, useRef } from 'react';
import { createShakeDetector, type ShakeSensitivity } from './detector';

export interface ShakeListenerProps {
  sensitivity: ShakeSensitivity;
  onShake: () => void;
}

/** Where a sensor sends its samples. A new `onShake` does not restart the cooldown. */
export function useShakeDetector({ sensitivity, onShake }: ShakeListenerProps) {
  const latest = useRef(onShake);
  useEffect(() => {
    latest.current = onShake;
  });
  return useMemo(() => {
    const isShake = createShakeDetector(sensitivity);
    return (g: number, timeMs: number) => {
      if (isShake(g, timeMs)) latest.current();
    };
  }, [sensitivity]);
}
