import { render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { hasMotionSensor, ShakeListener } from './motion';
import { aboveAndNext, during, sample, shake } from './shake/testing/waveforms';

const { Accelerometer } = NativeModules;

function shakeAt(ms) {
  const [threshold] = Accelerometer.start.mock.lastCall;
  aboveAndNext(sample(during(ms, 250, shake())), threshold).forEach(Accelerometer.emit);
}

test('a missing sensor is found out without starting it', async () => {
  Accelerometer.isAvailable.mockReturnValueOnce(false);
  expect([await hasMotionSensor(), await hasMotionSensor()]).toEqual([false, true]);
  expect(Accelerometer.start).not.toHaveBeenCalled();
});

test('the sensor runs at the chosen threshold, and only while the listener is mounted', async () => {
  const onShake = jest.fn();
  const { rerender, unmount } = await render(<ShakeListener sensitivity="low" onShake={onShake} />);
  await rerender(<ShakeListener sensitivity="high" onShake={onShake} />);
  await unmount();
  expect(Accelerometer.start.mock.calls).toEqual([[2.7], [1.8]]);
  expect(Accelerometer.stop).toHaveBeenCalledTimes(2);
  shakeAt(0);
  expect(onShake).not.toHaveBeenCalled();
});

test('a new callback keeps the cooldown', async () => {
  const [first, second] = [jest.fn(), jest.fn()];
  const { rerender } = await render(<ShakeListener sensitivity="medium" onShake={first} />);
  shakeAt(0);
  await rerender(<ShakeListener sensitivity="medium" onShake={second} />);
  shakeAt(800);
  expect(second).not.toHaveBeenCalled();
  shakeAt(2000);
  expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 1]);
});
