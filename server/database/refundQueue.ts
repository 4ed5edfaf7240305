import type { Database, Refund } from './schema';

/** Longer than a call to the provider may take. It frees the refund of an instance that died. */
const CLAIM_MS = 60_000;

/** The refunds that are decided on, and that the provider has not yet been seen to receive. */
export class RefundQueue {
  constructor(
    private readonly db: Database,
    private readonly gateway: string,
  ) {}

  async add(refund: Refund): Promise<void> {
    await this.db
      .insertInto('refundQueue')
      .values({ ...refund, claimedUntil: '' })
      .execute();
  }

  all(): Promise<Refund[]> {
    return this.db
      .selectFrom('refundQueue')
      .innerJoin('orders', 'orders.id', 'refundQueue.orderId')
      .selectAll('refundQueue')
      .where('gateway', '=', this.gateway)
      .execute();
  }

  /** False while another caller is sending it, and once it is sent. */
  async claim(key: string): Promise<boolean> {
    const { numUpdatedRows } = await this.db
      .updateTable('refundQueue')
      .set({ claimedUntil: new Date(Date.now() + CLAIM_MS).toISOString() })
      .where('key', '=', key)
      .where('claimedUntil', '<', new Date().toISOString())
      .executeTakeFirst();
    return Boolean(numUpdatedRows);
  }

  async release(key: string): Promise<void> {
    await this.db
      .updateTable('refundQueue')
      .set({ claimedUntil: '' })
      .where('key', '=', key)
      .execute();
  }

  async remove(key: string): Promise<void> {
    await this.db.deleteFrom('refundQueue').where('key', '=', key).execute();
  }
}
