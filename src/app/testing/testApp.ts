import { LocalPaymentService } from '../../purchase/testing/localPaymentService';
import { memoryStorage } from '../../storage/testing/memoryStorage';
import { runThrow } from '../../throw/playback';
import { seededRandom } from '../../throw/testing/seededRandom';
import { createRoot } from '../createRoot';

export const stored = (data) => JSON.stringify({ version: 1, data });

/** The app's real stores and stage on stand-in services. A watched roll ends at `land()`. */
export function launch({
  disk = memoryStorage(),
  payments = new LocalPaymentService(),
  seed = 1,
  ...overrides
} = {}) {
  const toasts = [];
  const system = {};
  const root = createRoot({
    storage: disk.openTab(),
    random: seededRandom(seed),
    toaster: { show: (message) => toasts.push(message) },
    sharer: { share: async () => 'shared' },
    linkOpener: { open: async () => {} },
    connectivity: { watch: (listener) => (listener(true), () => {}) },
    payments,
    system: {
      watchForeground: (listener) => (system.setInFront = listener),
      watchReduceMotion: (listener) => (system.setReduceMotion = listener),
    },
    motionSensor: { isPresent: async () => true, needsAccess: () => false },
    sound: { play() {} },
    haptics: { pulse() {} },
    ...overrides,
  });

  let thrown;
  root.stage.attach((cue) => {
    if (cue.type === 'throw') thrown = cue;
  });
  const land = () =>
    thrown &&
    root.stage.report({ type: 'settled', rollId: thrown.rollId, outcome: runThrow(thrown.plan) });

  return {
    ...root,
    ...system,
    disk,
    toasts,
    land,
    add: (...types) => types.forEach((type) => root.table.add(type)),
    roll() {
      root.table.roll('tap');
      land();
      return root.table.lastRoll;
    },
    relaunch() {
      disk.closeTabs();
      return launch({ disk, payments, seed: seed + 1, ...overrides });
    },
  };
}

/** Lets every promise that is ready run. */
export const flush = () => new Promise((resolve) => setImmediate(resolve));
