import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import type { Channel, ConfirmReply, Purchase, RestoreReply } from '../contract/api';
import type { Price } from '../contract/price';
import { CODE_INSTALLS } from '../contract/recoveryCode';
import { hashCredential, recoveryCodeFor } from './credentials';
import type { Ledger } from './database/ledger';
import type { Order, PaymentEvent } from './database/schema';
import { RefusedRequest } from './errors';
import { expiryOf, ORDER_LIFE_MS, paysFor, standingOf, type Standing } from './standing';

/** A bank transfer or voucher can be paid weeks after its checkout closed. */
const LATE_PAYMENT_MS = 60 * 24 * 60 * 60 * 1000;

export interface Sale {
  order: Order;
  standing: Standing;
}

const REPLY_WHEN_NOT_PAID: Record<Exclude<Standing, 'paid'>, ConfirmReply> = {
  open: { resultCode: 'Pending', purchaseRef: null, atCheckout: true },
  pending: { resultCode: 'Pending', purchaseRef: null },
  refused: { resultCode: 'Refused', purchaseRef: null },
  cancelled: { resultCode: 'Cancelled', purchaseRef: null },
  expired: { resultCode: 'Cancelled', purchaseRef: null },
  refunded: { resultCode: 'Refunded', purchaseRef: null },
};

function purchaseOf(order: Order, installId: string): Purchase {
  const isBuyer = order.installHash === hashCredential(installId);
  return {
    purchaseRef: order.id,
    recoveryCode: isBuyer ? recoveryCodeFor(installId, order.id) : null,
  };
}

/** The rules of selling the unlock, apart from HTTP and from any one provider. */
export class Shop {
  constructor(
    private readonly ledger: Ledger,
    private readonly price: Price,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** An install gets its earlier order back while that is under way or paid, so it pays once. */
  async order(installId: string, channel: Channel): Promise<Price & { orderId: string }> {
    const installHash = hashCredential(installId);
    const sales = await this.salesOf(await this.ledger.ordersPlacedBy(installHash));
    const earlier =
      sales.find(({ standing }) => standing === 'paid') ??
      sales.findLast((sale) => this.isUnderWay(sale));
    if (earlier) {
      const { id, amount, currency } = earlier.order;
      return { orderId: id, amount, currency };
    }

    const id = randomUUID();
    await this.ledger.addOrder({
      id,
      installHash,
      codeHash: hashCredential(recoveryCodeFor(installId, id)),
      channel,
      ...this.price,
      createdAt: new Date().toISOString(),
    });
    return { orderId: id, ...this.price };
  }

  /** Only reads: the purchase was made when the provider's report was recorded. */
  async confirm(installId: string, orderId: string): Promise<ConfirmReply> {
    const sale = await this.find(orderId);
    if (sale?.order.installHash !== hashCredential(installId)) {
      throw new RefusedRequest('unknown_order');
    }
    return sale.standing === 'paid'
      ? { resultCode: 'Authorised', ...purchaseOf(sale.order, installId) }
      : REPLY_WHEN_NOT_PAID[sale.standing];
  }

  async restore(installId: string): Promise<RestoreReply> {
    const installHash = hashCredential(installId);
    const sales = await this.salesOf([
      ...(await this.ledger.ordersPlacedBy(installHash)),
      ...(await this.ledger.ordersRecoveredBy(installHash)),
    ]);
    const paid = sales.find(({ standing }) => standing === 'paid');
    return {
      purchase: paid ? purchaseOf(paid.order, installId) : null,
      refunded: sales.filter((sale) => sale.standing === 'refunded').map((sale) => sale.order.id),
    };
  }

  /** Lets another install share the purchase that a recovery code belongs to. */
  async redeem(installId: string, recoveryCode: string): Promise<RestoreReply> {
    const order = await this.ledger.orderByCode(hashCredential(recoveryCode));
    const standing = order && (await this.saleOf(order)).standing;
    if (standing === 'refunded') throw new RefusedRequest('code_refunded');
    if (!order || standing !== 'paid') throw new RefusedRequest('unknown_code');

    const installHash = hashCredential(installId);
    const admitted =
      order.installHash === installHash ||
      (await this.ledger.takeSeat(order.id, installHash, CODE_INSTALLS));
    if (!admitted) throw new RefusedRequest('code_used_up');
    return { purchase: { purchaseRef: order.id, recoveryCode }, refunded: [] };
  }

  async find(orderId: string): Promise<Sale | undefined> {
    const order = await this.ledger.orderById(orderId);
    return order && this.saleOf(order);
  }

  async saleOf(order: Order): Promise<Sale> {
    return { order, standing: standingOf(order, await this.ledger.eventsOf(order.id), new Date()) };
  }

  /** Resolves once the events are on disk. The caller has checked that the provider said them. */
  async record(events: PaymentEvent[]): Promise<void> {
    await this.ledger.addEvents(events);
    for (const event of events) {
      this.log.info({ event }, 'Payment event');
      if (event.kind !== 'authorised') continue;
      const order = await this.ledger.orderById(event.orderId);
      if (!order || !paysFor(order, event)) {
        this.log.warn({ event }, 'A payment matches no order at its price and unlocks nothing');
      }
    }
  }

  forgetUnpaid(): Promise<void> {
    return this.ledger.deleteUnpaid({
      unopened: new Date(Date.now() - ORDER_LIFE_MS),
      opened: new Date(Date.now() - LATE_PAYMENT_MS),
    });
  }

  private isUnderWay({ order, standing }: Sale): boolean {
    const lifeLeft = expiryOf(order).getTime() - Date.now();
    if (standing === 'pending') return lifeLeft > 0;
    const samePrice = order.amount === this.price.amount && order.currency === this.price.currency;
    return standing === 'open' && samePrice && lifeLeft > ORDER_LIFE_MS / 2;
  }

  private salesOf(orders: Order[]): Promise<Sale[]> {
    return Promise.all(orders.map((order) => this.saleOf(order)));
  }
}
