import { useEffect } from 'react';
import { useShakeDetector, type ShakeListenerProps } from './shake/useShakeDetector';

/** One g, in m/s². */
const STANDARD_GRAVITY = 9.80665;

/** Safari sends no event until it is allowed to. Silence for this long is taken to mean that. */
const SILENCE_MS = 2000;

const motionEvent: { requestPermission?: () => Promise<PermissionState> } | undefined =
  window.DeviceMotionEvent as object | undefined;

let accessWithheld = false;

/** Total acceleration in g, or nothing for the one empty event that Chromium sends with no sensor. */
function readG({ accelerationIncludingGravity: total }: DeviceMotionEvent): number | undefined {
  if (typeof total?.x !== 'number') return undefined;
  return Math.hypot(total.x, total.y ?? 0, total.z ?? 0) / STANDARD_GRAVITY;
}

/**
 * Answers at the first event, however late: a busy or hidden page gets none for a while. Where none
 * ever comes, as in Firefox on a desktop, it never answers.
 */
export function hasMotionSensor(): Promise<boolean> {
  return new Promise((resolve) => {
    const assumeWithheld = () => resolve((accessWithheld = true));
    const mayWithhold = motionEvent?.requestPermission && navigator.maxTouchPoints > 0;
    const timer = mayWithhold ? setTimeout(assumeWithheld, SILENCE_MS) : undefined;
    const onMotion = (event: DeviceMotionEvent) => {
      clearTimeout(timer);
      resolve(readG(event) !== undefined);
    };
    window.addEventListener('devicemotion', onMotion, { once: true });
  });
}

/** Whether the browser wants the user's permission first. Known once `hasMotionSensor` has answered. */
export const needsMotionAccess = (): boolean => accessWithheld;

/** Must be called during a tap. */
export async function requestMotionAccess(): Promise<boolean> {
  if (accessWithheld) {
    const answer = await motionEvent?.requestPermission?.().catch(() => 'denied');
    accessWithheld = answer !== 'granted';
  }
  return !accessWithheld;
}

export function ShakeListener(props: ShakeListenerProps) {
  const onSample = useShakeDetector(props);
  useEffect(() => {
    const onMotion = (event: DeviceMotionEvent) => {
      const g = readG(event);
      if (g !== undefined) onSample(g, event.timeStamp);
    };
    window.addEventListener('devicemotion', onMotion);
    return () => window.removeEventListener('devicemotion', onMotion);
  }, [onSample]);
  return null;
}
