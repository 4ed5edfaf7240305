import { useEffect } from 'react';
import { useShakeDetector, type ShakeListenerProps } from './useShakeDetector';

/** One g, in m/s². */
const STANDARD_GRAVITY = 9.80665;

/** A sensor reports within a few frames. Safari says nothing until allowed, nor Firefox without one. */
const PROBE_MS = 500;

const motionEvent: { requestPermission?: () => Promise<PermissionState> } | undefined =
  window.DeviceMotionEvent as object | undefined;

let accessWithheld = false;

/** Total acceleration in g, or nothing for the one empty event that Chromium sends with no sensor. */
function readG({ accelerationIncludingGravity: total }: DeviceMotionEvent): number | undefined {
  if (typeof total?.x !== 'number') return undefined;
  return Math.hypot(total.x, total.y ?? 0, total.z ?? 0) / STANDARD_GRAVITY;
}

export function hasMotionSensor(): Promise<boolean> {
  return new Promise((resolve) => {
    const onMotion = (event: DeviceMotionEvent) => {
      clearTimeout(timer);
      resolve(readG(event) !== undefined);
    };
    const timer = setTimeout(() => {
      window.removeEventListener('devicemotion', onMotion);
      accessWithheld = !!motionEvent?.requestPermission && navigator.maxTouchPoints > 0;
      resolve(accessWithheld);
    }, PROBE_MS);
    window.addEventListener('devicemotion', onMotion, { once: true });
  });
}

/** Whether the browser wants the user's leave first. Known once `hasMotionSensor` has answered. */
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
