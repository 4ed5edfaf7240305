import { action, makeObservable, observableRef } from 'mobx';
import type { ConfirmReply, OrderReply, Purchase } from '../../contract/api';
import type { Price } from '../../contract/price';
import type { Connectivity, LinkOpener, Toaster } from '../platform/services';
import type { Saver } from '../storage/persisted';
import type { EntitlementStore } from './entitlement';
import { NOTICES, type Notice, TOASTS } from './messages';
import type { Answer, PaymentService } from './paymentService';
import { Restorer } from './restorer';
import { type SavedOrder, SavedOrders } from './savedOrders';

interface Dependencies {
  /** Undefined when no merchant is configured. */
  payments: PaymentService | undefined;
  entitlement: EntitlementStore;
  saver: Saver;
  connectivity: Connectivity;
  linkOpener: LinkOpener;
  toaster: Toaster;
}

/** What lasts for as long as the Purchase screen is open. */
interface Visit {
  online: boolean;
  price?: Price;
  /** The order that Buy pays, until it is declined or cancelled. */
  offer?: OrderReply;
  pricing?: boolean;
  paying?: boolean;
  problem?: Notice;
  /** The orders for which Buy was tapped. */
  tried: string[];
}

function statusOf(reply: ConfirmReply): SavedOrder['status'] {
  if (reply.resultCode === 'Pending') return reply.atCheckout ? 'checkout' : 'processing';
  return reply.resultCode === 'Refused' ? 'declined' : 'cancelled';
}

function isOver(status: SavedOrder['status']): boolean {
  return status === 'declined' || status === 'cancelled';
}

/** Buying the unlock, and following each order until it is known whether it was paid. */
export class PurchaseStore {
  readonly restorer: Restorer;
  private visit: Visit | undefined = undefined;
  private readonly orders: SavedOrders;
  private readonly checks = new Map<string, Promise<void>>();

  constructor(private readonly deps: Dependencies) {
    this.orders = new SavedOrders(deps.saver);
    this.restorer = new Restorer(deps.payments, deps.entitlement, deps.toaster);
    makeObservable<this, 'visit' | 'setVisit'>(this, { visit: observableRef, setVisit: action });
  }

  get price(): Price | undefined {
    return this.visit?.price;
  }

  get canBuy(): boolean {
    const { visit } = this;
    return (
      Boolean(visit?.online && visit.offer && !visit.paying) && !this.deps.entitlement.unlocked
    );
  }

  /** The price did not come, and `loadOffer` is worth another try. */
  get offerFailed(): boolean {
    const { visit } = this;
    return Boolean(this.deps.payments && visit?.online && !visit.offer && !visit.pricing);
  }

  get isProcessing(): boolean {
    return this.orders.all.some(({ status }) => status === 'processing');
  }

  /** Whether Buy would only check on a payment that is being processed. */
  get buyOnlyChecks(): boolean {
    return this.underWay?.status === 'processing';
  }

  get notice(): Notice | undefined {
    if (!this.deps.payments) return 'unavailable';
    if (!this.visit) return undefined;
    if (!this.visit.online) return 'offline';
    if (this.visit.problem) return this.visit.problem;
    if (this.offerFailed) return 'unreachable';
    if (this.visit.pricing) return 'pricing';
    if (this.visit.paying) return 'paying';
    if (this.underWay?.status === 'checkout') return 'checkout';
    return this.isProcessing ? 'processing' : undefined;
  }

  /** For launch and each return to the foreground. Sends nothing unless Buy was once tapped. */
  async resume(): Promise<void> {
    await Promise.all([this.checkAll(this.orders.all), this.restorer.verify()]);
  }

  /** Starts a visit to the Purchase screen. Returns the way to end it. */
  open(): () => void {
    let wasOnline = false;
    this.setVisit({ online: true, pricing: true, tried: [] });
    const stopWatching = this.deps.connectivity.watch((online) => {
      this.change({ online });
      if (online && !wasOnline) {
        void this.loadOffer();
        void this.checkAll(this.orders.all);
      }
      wasOnline = online;
    });
    return () => {
      stopWatching();
      this.setVisit(undefined);
    };
  }

  async loadOffer(): Promise<void> {
    if (!this.deps.payments || !this.visit) return;
    this.change({ offer: undefined, pricing: true });
    const { reply } = await this.deps.payments.createOrder();
    // A slow answer must not replace the order that a quicker one has put on offer.
    if (this.visit?.offer) return;
    this.change({ pricing: false, ...(reply && { offer: reply, price: reply }) });
  }

  /** Nothing is awaited before checkout opens, because a browser allows that only during the tap. */
  async buy(): Promise<void> {
    const { visit, underWay } = this;
    if (!visit?.offer || !this.canBuy) return;
    const { orderId, checkoutUrl } = visit.offer;
    const order: SavedOrder =
      underWay && !isOver(underWay.status)
        ? underWay
        : { orderId, hosted: Boolean(checkoutUrl), status: 'unanswered' };
    if (!this.orders.save(order)) {
      if (!underWay) this.orders.forget(orderId);
      return this.change({ problem: 'unsaved' });
    }

    this.change({ paying: true, problem: undefined, tried: [...visit.tried, order.orderId] });
    try {
      if (checkoutUrl && order.status !== 'processing')
        await this.deps.linkOpener.open(checkoutUrl);
      await this.check(order.orderId);
    } catch {
      this.change({ problem: 'blocked' });
    } finally {
      this.change({ paying: false });
    }
  }

  /** Checks on the checkouts that the buyer may have open. A declined card can be retried on the page. */
  async poll(): Promise<void> {
    const { visit } = this;
    if (!visit?.online) return;
    await this.checkAll(
      this.orders.all.filter(
        ({ orderId, hosted }) =>
          hosted && (orderId === visit.offer?.orderId || visit.tried.includes(orderId)),
      ),
    );
  }

  /**
   * The saved order that Buy goes on with. Where confirming takes the payment, that is any order
   * with no outcome yet, since confirming a new one could take it twice.
   */
  private get underWay(): SavedOrder | undefined {
    const offer = this.visit?.offer;
    if (offer?.checkoutUrl) return this.orders.find(offer.orderId);
    return this.orders.all.find(({ hosted }) => !hosted);
  }

  private async checkAll(orders: readonly SavedOrder[]): Promise<void> {
    await Promise.all(orders.map(({ orderId }) => this.check(orderId)));
  }

  /** One request at a time for each order, so that answers cannot arrive out of order. */
  private async check(orderId: string): Promise<void> {
    const check =
      this.checks.get(orderId) ??
      this.deps.payments?.confirm(orderId).then((answer) => {
        this.checks.delete(orderId);
        this.handleAnswer(orderId, answer);
      });
    if (check) this.checks.set(orderId, check);
    await check;
  }

  private handleAnswer(orderId: string, { reply, failure }: Answer<ConfirmReply>): void {
    if (reply?.resultCode === 'Authorised') return this.unlock(reply);
    const order = this.orders.find(orderId);
    if (!order) return;
    const isCurrent = order === this.underWay;
    const isUnknown = failure === 'unknown_order' || (failure === 'not_found' && !order.hosted);

    if (isCurrent && (failure || this.visit?.problem === 'unreachable')) {
      this.change({ problem: failure && 'unreachable' });
    }
    if (failure && !isUnknown) return;

    const status = reply ? statusOf(reply) : 'cancelled';
    // A checkout that has failed can still be paid, by a second card or a late transfer.
    const mayYetBePaid = order.hosted && !isUnknown && reply?.resultCode !== 'Refunded';
    if (isOver(status) && !mayYetBePaid) this.orders.forget(orderId);
    else if (status !== order.status) this.orders.save({ ...order, status });

    if (status !== order.status) this.announce(status);
    if (isOver(status) && isCurrent) void this.loadOffer();
  }

  private announce(status: SavedOrder['status']): void {
    if (this.visit) {
      if (status === 'declined') this.change({ problem: 'declined' });
      if (status === 'processing') this.change({ problem: undefined });
    } else if (status === 'declined' || status === 'processing') {
      this.deps.toaster.show(NOTICES[status], status === 'declined' ? 'error' : undefined);
    }
  }

  private unlock(purchase: Purchase): void {
    const { entitlement, toaster } = this.deps;
    const isNews = !entitlement.unlocked;
    const saved = entitlement.grant(purchase);
    if (isNews) toaster.show(saved ? TOASTS.unlocked : TOASTS.unsaved, saved ? 'done' : 'error');
    // An unlock that could not be saved is found again at the next launch, through its order.
    if (saved) this.orders.clear();
  }

  private change(changes: Partial<Visit>): void {
    this.setVisit(this.visit && { ...this.visit, ...changes });
  }

  private setVisit(visit: Visit | undefined): void {
    this.visit = visit;
  }
}
