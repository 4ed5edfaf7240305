import { randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import type { Channel, ConfirmReply, RestoreReply } from '../contract/api';
import { isSamePrice, type Price } from '../contract/price';
import { hashCredential, recoveryCodeFor } from './credentials';
import type { Ledger } from './database/ledger';
import type { NewOrder } from './database/schema';
import { RefusedRequest } from './errors';
import { purchaseOf, salesRecoveredBy, takeSeat } from './recovery';
import {
  expiryOf,
  LATE_PAYMENT_MS,
  ORDER_LIFE_MS,
  paidOrPending,
  type Sale,
  type Standing,
} from './standing';

const REPLY_WHEN_NOT_PAID: Record<Exclude<Standing, 'paid'>, ConfirmReply> = {
  open: { resultCode: 'Pending', purchaseRef: null, atCheckout: true },
  pending: { resultCode: 'Pending', purchaseRef: null },
  refused: { resultCode: 'Refused', purchaseRef: null },
  cancelled: { resultCode: 'Cancelled', purchaseRef: null },
  expired: { resultCode: 'Cancelled', purchaseRef: null },
  duplicate: { resultCode: 'Refunded', purchaseRef: null },
  refunded: { resultCode: 'Refunded', purchaseRef: null },
};

/** An install's own sales, and then those that it shares through a recovery code. */
async function salesKnownTo(ledger: Ledger, installHash: string): Promise<Sale[]> {
  return [
    ...(await ledger.salesPlacedBy(installHash)),
    ...(await salesRecoveredBy(ledger, installHash)),
  ];
}

/** What the app may ask, apart from HTTP and from any one provider. */
export class Shop {
  /** Polls that arrive together share one query. Nothing is cached. */
  private readonly polls = new DataLoader((ids: readonly string[]) => this.ledger.salesByIds(ids), {
    batchScheduleFn: (run) => setImmediate(run),
    maxBatchSize: 16,
    cache: false,
  });

  constructor(
    private readonly ledger: Ledger,
    private readonly price: Price,
  ) {}

  /** An install gets its earlier order back while that is open, pending or paid. */
  order(installId: string, channel: Channel): Promise<Price & { orderId: string }> {
    const installHash = hashCredential(installId);
    return this.ledger.exclusively(installHash, async (ledger) => {
      const sales = await salesKnownTo(ledger, installHash);
      const earlier = paidOrPending(sales) ?? sales.findLast((sale) => this.isStillOnOffer(sale));
      const order = earlier?.order ?? this.newOrder(installId, channel);
      if (!earlier) await ledger.addOrder(order);
      return { orderId: order.id, amount: order.amount, currency: order.currency };
    });
  }

  /** Only reads: the purchase was made when the provider's report was recorded. */
  async confirm(installId: string, orderId: string): Promise<ConfirmReply> {
    const installHash = hashCredential(installId);
    let sale = await this.polls.load(orderId);
    if (sale && sale.order.installHash !== installHash) {
      const recovered = await salesRecoveredBy(this.ledger, installHash);
      sale = recovered.find(({ order }) => order.id === orderId);
    }
    if (!sale) throw new RefusedRequest('unknown_order');

    const givesWay = sale.standing === 'open' || sale.standing === 'duplicate';
    const { order, standing } = givesWay ? await this.overriding(sale) : sale;
    return standing === 'paid'
      ? { resultCode: 'Authorised', ...(await purchaseOf(this.ledger, order, installId)) }
      : REPLY_WHEN_NOT_PAID[standing];
  }

  async restore(installId: string): Promise<RestoreReply> {
    const sales = await salesKnownTo(this.ledger, hashCredential(installId));
    const sale = paidOrPending(sales);
    return {
      purchase:
        sale?.standing === 'paid' ? await purchaseOf(this.ledger, sale.order, installId) : null,
      pending: sale?.standing === 'pending' ? sale.order.id : undefined,
      refunded: sales
        .filter(({ standing }) => standing === 'refunded')
        .map(({ order }) => order.id),
    };
  }

  /** Lets another install share the purchase that a recovery code belongs to. */
  async redeem(installId: string, recoveryCode: string): Promise<RestoreReply> {
    const sale = await this.ledger.saleByCode(hashCredential(recoveryCode));
    if (sale?.standing === 'refunded') throw new RefusedRequest('code_refunded');
    if (sale?.standing !== 'paid') throw new RefusedRequest('unknown_code');
    await takeSeat(this.ledger, sale.order, installId, recoveryCode);
    return { purchase: { purchaseRef: sale.order.id, recoveryCode }, refunded: [] };
  }

  /** The sale of the same install that is paid or pending, and failing that, this one. */
  async overriding(sale: Sale): Promise<Sale> {
    return paidOrPending(await this.ledger.salesPlacedBy(sale.order.installHash)) ?? sale;
  }

  /** Rejects unless an order could be taken now. It leaves none behind. */
  tryWriting(): Promise<void> {
    const order = this.newOrder(randomUUID(), 'web');
    return this.ledger.exclusively(order.installHash, async (ledger) => {
      await ledger.addOrder(order);
      await ledger.deleteOrder(order.id);
    });
  }

  forgetUnpaid(): Promise<void> {
    return this.ledger.deleteUnpaid({
      unopened: new Date(Date.now() - ORDER_LIFE_MS),
      opened: new Date(Date.now() - LATE_PAYMENT_MS),
    });
  }

  private newOrder(installId: string, channel: Channel): NewOrder {
    const id = randomUUID();
    return {
      id,
      installHash: hashCredential(installId),
      codeHash: hashCredential(recoveryCodeFor(installId, id)),
      channel,
      ...this.price,
      createdAt: new Date().toISOString(),
    };
  }

  private isStillOnOffer({ order, standing }: Sale): boolean {
    const lifeLeft = expiryOf(order).getTime() - Date.now();
    return standing === 'open' && isSamePrice(order, this.price) && lifeLeft > ORDER_LIFE_MS / 2;
  }
}
