import { seededRandom } from '../throw/testing/seededRandom';
import { TRIAL_ROLLS, Trial } from './trial';
import { verdictOf } from './verdict';

beforeEach(() => {
  jest.useFakeTimers();
  // Every roll takes 5 ms.
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 5));
});
afterEach(() => jest.useRealTimers());

test('runs in slices to the end, and finds the die fair', () => {
  const trial = new Trial('d6', seededRandom(1));
  trial.start();
  jest.runOnlyPendingTimers();
  expect([trial.running, trial.rolled]).toEqual([true, 5]);
  jest.runAllTimers();
  expect([trial.running, trial.rolled]).toEqual([false, TRIAL_ROLLS]);
  expect(verdictOf(trial.counts)).toBe('fair');
});

test('stops when cancelled, and starts again from nothing', () => {
  const trial = new Trial('d100', seededRandom(1));
  trial.start();
  jest.runOnlyPendingTimers();
  trial.cancel();
  expect([trial.running, trial.rolled, jest.getTimerCount()]).toEqual([false, 5, 0]);
  trial.start();
  expect(trial.rolled).toBe(0);
});

test('stops and says so when the random source fails', () => {
  const toaster = { show: jest.fn() };
  const trial = new Trial(
    'd6',
    () => {
      throw new Error('No entropy');
    },
    toaster,
  );
  trial.start();
  jest.runAllTimers();
  expect([trial.running, toaster.show.mock.calls.length]).toEqual([false, 1]);
});
