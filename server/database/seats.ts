import type { Database, Seat } from './schema';

/** The installs that have used a recovery code. One that gave way is kept, so it hears of a refund. */
export class Seats {
  constructor(private readonly db: Database) {}

  private get all() {
    return this.db.selectFrom('recoveries').selectAll();
  }

  /** Oldest first. */
  ofOrder(orderId: string): Promise<Seat[]> {
    return this.all.where('orderId', '=', orderId).orderBy('seat').execute();
  }

  ofInstall(installHash: string): Promise<Seat[]> {
    return this.all.where('installHash', '=', installHash).orderBy('orderId').execute();
  }

  /** Replaces any seat that the install had in this order. */
  async save(seat: Seat): Promise<void> {
    await this.db
      .insertInto('recoveries')
      .values(seat)
      .onConflict((conflict) => conflict.columns(['installHash', 'orderId']).doUpdateSet(seat))
      .execute();
  }

  /** Leaves the seats, but they no longer count as recent. */
  async undate(orderId: string): Promise<void> {
    await this.db
      .updateTable('recoveries')
      .set({ takenAt: null })
      .where('orderId', '=', orderId)
      .execute();
  }

  async deleteOfInstall(installHash: string): Promise<void> {
    await this.db.deleteFrom('recoveries').where('installHash', '=', installHash).execute();
  }
}
