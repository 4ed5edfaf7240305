import { useEffect } from 'react';
import { SHAKE_THRESHOLDS } from './shake/detector';
import { useShakeDetector, type ShakeListenerProps } from './shake/useShakeDetector';
import Accelerometer from './specs/NativeAccelerometer';

export const hasMotionSensor = async (): Promise<boolean> => Accelerometer.isAvailable();

export const needsMotionAccess = (): boolean => false;

export const requestMotionAccess = async (): Promise<boolean> => true;

/** Runs the sensor while it is mounted. */
export function ShakeListener(props: ShakeListenerProps) {
  const onSample = useShakeDetector(props);
  const threshold = SHAKE_THRESHOLDS[props.sensitivity];
  useEffect(() => {
    const readings = Accelerometer.onReading(({ g, timeMs }) => onSample(g, timeMs));
    Accelerometer.start(threshold);
    return () => {
      Accelerometer.stop();
      readings.remove();
    };
  }, [onSample, threshold]);
  return null;
}
