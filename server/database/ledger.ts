import type { InferResult } from 'kysely';
import { standingOf, type Sale } from '../standing';
import { RefundQueue } from './refundQueue';
import type { Database, NewOrder, Order, PaymentEvent } from './schema';
import { Seats } from './seats';

/** A row for each event that quotes an order, and for all others about the same payments. */
function ordersWithEvents(db: Database, gateway: string) {
  return db
    .selectFrom('orders')
    .leftJoin('events as quoting', 'quoting.orderId', 'orders.id')
    .leftJoin('events as e', 'e.paymentRef', 'quoting.paymentRef')
    .selectAll('orders')
    .select(['e.paymentRef', 'e.kind', 'e.reference', 'e.orderId', 'e.occurredAt'])
    .select(['e.amount as eventAmount', 'e.currency as eventCurrency'])
    .distinct()
    .where('gateway', '=', gateway);
}

type Row = InferResult<ReturnType<typeof ordersWithEvents>>[number];

function salesOf(rows: Row[]): Sale[] {
  const sales = new Map<string, Omit<Sale, 'standing'>>();
  for (const row of rows) {
    const { paymentRef, kind, reference, orderId, occurredAt, ...rest } = row;
    const { eventAmount: amount, eventCurrency: currency, ...order } = rest;
    const sale = sales.get(order.id) ?? { order, events: [] };
    const event = { paymentRef, kind, reference, orderId, amount, currency, occurredAt };
    if (kind) sale.events.push(event as PaymentEvent);
    sales.set(order.id, sale);
  }
  return Array.from(sales.values(), ({ order, events }) => ({
    order,
    events,
    standing: standingOf(order, events, new Date()),
  }));
}

/**
 * Orders and their events. A ledger sees only its own gateway's orders, so a test payment never
 * counts once the same database takes real money. Lists come oldest first.
 */
export class Ledger {
  readonly seats: Seats;
  readonly refundQueue: RefundQueue;

  constructor(
    private readonly db: Database,
    private readonly gateway: string,
  ) {
    this.seats = new Seats(db);
    this.refundQueue = new RefundQueue(db, gateway);
  }

  /** Runs `work` as one transaction, in turn with all work of that name on any instance. */
  exclusively<T>(name: string, work: (ledger: Ledger) => Promise<T>): Promise<T> {
    return this.db.transaction().execute(async (tx) => {
      // In both databases, a second insert of this key waits for the first transaction to end.
      await tx.insertInto('locks').values({ name }).execute();
      const result = await work(new Ledger(tx, this.gateway));
      await tx.deleteFrom('locks').where('name', '=', name).execute();
      return result;
    });
  }

  private get sales() {
    return ordersWithEvents(this.db, this.gateway).orderBy('createdAt').orderBy('id');
  }

  /** One entry for each ID, in the same place. */
  async salesByIds(ids: readonly string[]): Promise<(Sale | undefined)[]> {
    const sales = salesOf(await this.sales.where('id', 'in', ids).execute());
    return ids.map((id) => sales.find(({ order }) => order.id === id));
  }

  async saleById(id: string): Promise<Sale | undefined> {
    return (await this.salesByIds([id]))[0];
  }

  async saleByCode(codeHash: string): Promise<Sale | undefined> {
    return salesOf(await this.sales.where('codeHash', '=', codeHash).execute())[0];
  }

  async saleByPayment(paymentRef: string): Promise<Sale | undefined> {
    const quoted = this.db
      .selectFrom('events')
      .select('orderId')
      .where('paymentRef', '=', paymentRef);
    return salesOf(await this.sales.where('id', 'in', quoted).execute())[0];
  }

  async salesPlacedBy(installHash: string): Promise<Sale[]> {
    return salesOf(await this.sales.where('installHash', '=', installHash).execute());
  }

  /** Every sale, read a page at a time. */
  async *allSales(pageSize = 1000): AsyncGenerator<Sale> {
    let last: Pick<Order, 'createdAt' | 'id'> | undefined = { createdAt: '', id: '' };
    while (last) {
      const { createdAt, id } = last;
      const next = this.db
        .selectFrom('orders')
        .select('id')
        .where('gateway', '=', this.gateway)
        .where('createdAt', '>=', createdAt)
        .where((order) => order('createdAt', '>', createdAt).or('id', '>', id))
        .orderBy('createdAt')
        .orderBy('id')
        .limit(pageSize);
      const page: Sale[] = salesOf(await this.sales.where('id', 'in', next).execute());
      yield* page;
      last = page.at(-1)?.order;
    }
  }

  async addOrder(order: NewOrder): Promise<void> {
    await this.db
      .insertInto('orders')
      .values({ ...order, gateway: this.gateway })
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

  async replaceCode(id: string, codeHash: string): Promise<void> {
    const codeReplacedAt = new Date().toISOString();
    await this.db
      .updateTable('orders')
      .set({ codeHash, codeReplacedAt })
      .where('id', '=', id)
      .execute();
  }

  /** False when the event was there already. */
  async addEvent(event: PaymentEvent): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await this.db
      .insertInto('events')
      .values(event)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return Boolean(numInsertedOrUpdatedRows);
  }

  async deleteOrder(id: string): Promise<void> {
    const payments = this.db.selectFrom('events').select('paymentRef').where('orderId', '=', id);
    await this.db.deleteFrom('events').where('paymentRef', 'in', payments).execute();
    await this.db.deleteFrom('recoveries').where('orderId', '=', id).execute();
    await this.db.deleteFrom('orders').where('id', '=', id).execute();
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
