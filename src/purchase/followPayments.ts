import { action, observable, reaction } from 'mobx';
import type { Connectivity } from '../platform/services';
import type { PurchaseStore } from './purchase';

/** The provider's report can reach the merchant some seconds after the buyer is back. */
const SHORTEST_WAIT_MS = 2000;
/** A transfer takes days, so away from the Purchase screen each wait is longer than the last. */
const LONGEST_WAIT_MS = 30_000;
const SLOWING = 1.25;

/** Asks the merchant whenever there may be news, but not from the background, where a toast would go unseen. */
export function followPayments(
  purchase: PurchaseStore,
  device: { readonly inFront: boolean },
  connectivity: Connectivity,
): void {
  const online = observable.box(true);
  connectivity.watch(action((value: boolean) => online.set(value)));
  const canAsk = () => device.inFront && online.get();
  reaction(canAsk, (can) => can && void purchase.resume(), { fireImmediately: true });

  let timer: ReturnType<typeof setTimeout> | undefined;
  function pollAfter(wait: number, longest: number) {
    const own = setTimeout(async () => {
      await purchase.poll();
      if (timer === own) pollAfter(Math.min(wait * SLOWING, longest), longest);
    }, wait);
    timer = own;
  }
  reaction(
    () =>
      canAsk() && purchase.awaitsPayment && (purchase.isOpen ? SHORTEST_WAIT_MS : LONGEST_WAIT_MS),
    (longest) => {
      clearTimeout(timer);
      timer = undefined;
      if (longest) pollAfter(SHORTEST_WAIT_MS, longest);
    },
    { fireImmediately: true },
  );
}
