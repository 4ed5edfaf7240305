import { autorun, untracked } from 'mobx';
import { createFeedback } from '../feedback/feedback';
import type { HapticsPlayer, SoundPlayer } from '../feedback/players';
import type { PaymentService } from '../payments/paymentService';
import type {
  Connectivity,
  KeyValueStorage,
  LinkOpener,
  MotionSensor,
  Sharer,
  SystemState,
  Toaster,
} from '../platform/services';
import { EntitlementStore } from '../purchase/entitlement';
import { PurchaseStore } from '../purchase/purchase';
import type { RandomSource } from '../roll/random';
import { createStage } from '../stage/createStage';
import { DeviceStore } from '../stores/device';
import { HistoryStore } from '../stores/history';
import { createId } from '../stores/ids';
import { Saver } from '../stores/persisted';
import { SetsStore } from '../stores/sets';
import { SettingsStore } from '../stores/settings';
import { TableStore } from '../stores/table';
import { TalliesStore } from '../stores/tallies';

export interface Services {
  storage: KeyValueStorage;
  random: RandomSource;
  toaster: Toaster;
  sharer: Sharer;
  linkOpener: LinkOpener;
  connectivity: Connectivity;
  /** Missing when no merchant is configured. */
  payments: PaymentService | undefined;
  system: SystemState;
  motionSensor: MotionSensor;
  sound: SoundPlayer;
  haptics: HapticsPlayer;
}

/** Builds every store once and hands each its services. */
export function createRoot(services: Services) {
  const { random, toaster } = services;
  const newId = () => createId(random);
  const saver = new Saver(services.storage, () =>
    toaster.show('History is not being saved', 'error'),
  );
  const device = new DeviceStore(services.system, services.motionSensor);
  const entitlement = new EntitlementStore(saver);
  const settings = new SettingsStore(saver, entitlement);
  const history = new HistoryStore(saver);
  const sets = new SetsStore(saver, newId);
  const tallies = new TalliesStore(saver);

  const { onImpacts } = createFeedback({
    sound: services.sound,
    haptics: services.haptics,
    settings: {
      get sound() {
        return settings.values.sound;
      },
      get haptics() {
        return settings.values.haptics;
      },
    },
  });
  const stage = createStage({ random, onImpacts });
  const stores = { device, settings, history, sets, tallies };
  const table = new TableStore({ ...stores, saver, stage, toaster, createId: newId });

  const purchase = new PurchaseStore({ ...services, entitlement, saver });
  autorun(() => {
    if (device.inFront) void untracked(() => purchase.resume());
  });

  async function share(text: string): Promise<void> {
    try {
      const outcome = await services.sharer.share(text);
      if (outcome === 'copied') toaster.show('Copied to the clipboard', 'done');
    } catch {
      toaster.show("Couldn't share that, try again", 'error');
    }
  }

  return { ...stores, table, entitlement, purchase, stage, services, share };
}

export type Root = ReturnType<typeof createRoot>;
