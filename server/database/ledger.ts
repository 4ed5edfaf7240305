import { sql } from 'kysely';
import type { Database, Order, PaymentEvent } from './schema';

/**
 * Every query. Each write is one statement that a key makes safe to repeat or race, so any number
 * of instances share a database with no locks. A ledger sees only its own gateway's orders, so a
 * test payment never counts once the same database takes real money.
 */
export class Ledger {
  constructor(
    private readonly db: Database,
    private readonly gateway: string,
  ) {}

  private get orders() {
    return this.db.selectFrom('orders').selectAll('orders').where('gateway', '=', this.gateway);
  }

  async ping(): Promise<void> {
    await sql`select 1`.execute(this.db);
  }

  async addOrder(order: Omit<Order, 'gateway' | 'sessionId' | 'sessionUrl'>): Promise<void> {
    await this.db
      .insertInto('orders')
      .values({ ...order, gateway: this.gateway })
      .execute();
  }

  orderById(id: string): Promise<Order | undefined> {
    return this.orders.where('id', '=', id).executeTakeFirst();
  }

  orderByCode(codeHash: string): Promise<Order | undefined> {
    return this.orders.where('codeHash', '=', codeHash).executeTakeFirst();
  }

  ordersPlacedBy(installHash: string): Promise<Order[]> {
    return this.orders.where('installHash', '=', installHash).orderBy('createdAt').execute();
  }

  ordersRecoveredBy(installHash: string): Promise<Order[]> {
    return this.orders
      .innerJoin('recoveries', 'recoveries.orderId', 'orders.id')
      .where('recoveries.installHash', '=', installHash)
      .orderBy('createdAt')
      .execute();
  }

  /** Keeps the order's first session, so two tabs cannot both pay it. Returns that session's page. */
  async keepSession(id: string, session: { id: string; url: string }): Promise<string | undefined> {
    const kept = await this.db
      .updateTable('orders')
      .set(({ fn, val }) => ({
        sessionId: fn.coalesce('sessionId', val(session.id)),
        sessionUrl: fn.coalesce('sessionUrl', val(session.url)),
      }))
      .where('id', '=', id)
      .returning('sessionUrl')
      .executeTakeFirst();
    return kept?.sessionUrl ?? undefined;
  }

  async addEvents(events: PaymentEvent[]): Promise<void> {
    if (events.length === 0) return;
    await this.db
      .insertInto('events')
      .values(events)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  /** The events that quote the order, and all others about the same payments. */
  eventsOf(orderId: string): Promise<PaymentEvent[]> {
    return this.db
      .selectFrom('events')
      .selectAll()
      .where('paymentRef', 'in', (query) =>
        query.selectFrom('events').select('paymentRef').where('orderId', '=', orderId),
      )
      .execute();
  }

  /** Seats the install in the first free one of `seats`. False when others hold them all. */
  async takeSeat(orderId: string, installHash: string, seats: number): Promise<boolean> {
    for (let seat = 1; seat <= seats; seat++) {
      await this.db
        .insertInto('recoveries')
        .values({ orderId, seat, installHash })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const recovered = await this.ordersRecoveredBy(installHash);
      if (recovered.some((order) => order.id === orderId)) return true;
    }
    return false;
  }

  async deleteUnpaid(before: { unopened: Date; opened: Date }): Promise<void> {
    await this.db
      .deleteFrom('orders')
      .where('createdAt', '<', before.unopened.toISOString())
      .where((order) =>
        order('sessionId', 'is', null).or('createdAt', '<', before.opened.toISOString()),
      )
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('events')
              .select('kind')
              .whereRef('events.orderId', '=', 'orders.id')
              .where('kind', '=', 'authorised'),
          ),
        ),
      )
      .execute();
  }
}
