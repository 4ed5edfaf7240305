import { Platform } from 'react-native';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  type SharedValue,
  type Value3D,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHAKE_THRESHOLDS, STANDARD_GRAVITY } from '../shake/detector';
import { useShakeDetector, type ShakeListenerProps } from './useShakeDetector';

// The public way to ask is the hook, which would also start the sensor. An import would have the
// type checker compile the library's source.
const { isSensorAvailable }: typeof import('react-native-reanimated/lib/typescript/core') =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('react-native-reanimated/src/core');

/** Android drops a reading that comes a moment early, so 100 Hz is asked for to be sure of 50. */
const SAMPLING = { interval: 10, adjustToInterfaceOrientation: false };

/** Android's "accelerometer" is its linear acceleration sensor, which leaves gravity out. */
const GRAVITY_IS_SEPARATE = Platform.OS === 'android';

export async function hasMotionSensor(): Promise<boolean> {
  return (
    isSensorAvailable(SensorType.ACCELEROMETER) &&
    (!GRAVITY_IS_SEPARATE || isSensorAvailable(SensorType.GRAVITY))
  );
}

export const needsMotionAccess = (): boolean => false;

export const requestMotionAccess = async (): Promise<boolean> => true;

/** Runs the sensor while it is mounted. */
export function ShakeListener(props: ShakeListenerProps) {
  return GRAVITY_IS_SEPARATE ? <WithGravity {...props} /> : <Accelerometer {...props} />;
}

function WithGravity(props: ShakeListenerProps) {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, SAMPLING);
  return <Accelerometer {...props} gravity={sensor} />;
}

function Accelerometer({
  gravity,
  ...props
}: ShakeListenerProps & { gravity?: SharedValue<Value3D> }) {
  const { sensor } = useAnimatedSensor(SensorType.ACCELEROMETER, SAMPLING);
  const onSample = useShakeDetector(props);
  const threshold = SHAKE_THRESHOLDS[props.sensitivity];

  useAnimatedReaction(
    () => {
      const { x, y, z } = sensor.value;
      const down = gravity?.value ?? { x: 0, y: 0, z: 0 };
      // An object, so that a steady push still counts as a change with each reading.
      return { g: Math.hypot(x + down.x, y + down.y, z + down.z) / STANDARD_GRAVITY };
    },
    ({ g }, previous) => {
      // Only the spells above the threshold matter, so a phone at rest never wakes the JS thread.
      if (g > threshold || (previous && previous.g > threshold)) {
        scheduleOnRN(onSample, g, performance.now());
      }
    },
  );
  return null;
}
