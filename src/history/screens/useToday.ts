import { useEffect, useReducer } from 'react';
import { DeviceStore } from '../../platform/device';
import { useStore } from '../../ui/stores';

/** Today's first millisecond. It renders its observer again at midnight and when the app returns. */
export function useToday(): number {
  const { inFront } = useStore(DeviceStore);
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(tick, new Date().setHours(24, 0, 0, 0) - Date.now());
    return () => clearTimeout(timer);
  }, [ticks, inFront]);
  return new Date().setHours(0, 0, 0, 0);
}
