import { autorun, untracked } from 'mobx';
import { TalliesStore } from '../fairness/tallies';
import { HistoryStore } from '../history/history';
import { DeviceStore } from '../platform/device';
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
import type { PaymentService } from '../purchase/paymentService';
import { PurchaseStore } from '../purchase/purchase';
import { SetsStore } from '../sets/sets';
import { SettingsStore } from '../settings/settings';
import { createId } from '../storage/ids';
import { Saver } from '../storage/persisted';
import { TableStore } from '../table/table';
import type { RandomSource } from '../throw/random';
import { createFeedback } from '../tray/impacts/feedback';
import type { HapticsPlayer, SoundPlayer } from '../tray/impacts/players';
import { createStage } from '../tray/tray';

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
