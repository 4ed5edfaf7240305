import type { Migration } from 'kysely';

/** Applied at start in the order of their names. Add to the list; never edit one that has run. */
export const migrations: Record<string, Migration> = {
  '001-orders-events-recoveries': {
    async up({ schema }) {
      await schema
        .createTable('orders')
        .addColumn('id', 'text', (column) => column.primaryKey().notNull())
        .addColumn('gateway', 'text', (column) => column.notNull())
        .addColumn('install_hash', 'text', (column) => column.notNull())
        .addColumn('code_hash', 'text', (column) => column.notNull().unique())
        .addColumn('channel', 'text', (column) => column.notNull())
        .addColumn('amount', 'integer', (column) => column.notNull())
        .addColumn('currency', 'text', (column) => column.notNull())
        .addColumn('created_at', 'text', (column) => column.notNull())
        .addColumn('session_id', 'text')
        .addColumn('session_url', 'text')
        .execute();
      await schema.createIndex('orders_by_install').on('orders').column('install_hash').execute();
      await schema.createIndex('orders_by_age').on('orders').column('created_at').execute();

      // No foreign key: a refund can arrive before the payment that ties it to an order.
      await schema
        .createTable('events')
        .addColumn('payment_ref', 'text', (column) => column.notNull())
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('reference', 'text', (column) => column.notNull())
        .addColumn('order_id', 'text', (column) => column.notNull())
        .addColumn('amount', 'double precision')
        .addColumn('currency', 'text')
        .addColumn('occurred_at', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('events_once', ['payment_ref', 'kind', 'reference'])
        .execute();
      await schema.createIndex('events_by_order').on('events').column('order_id').execute();

      await schema
        .createTable('recoveries')
        .addColumn('order_id', 'text', (column) => column.notNull().references('orders.id'))
        .addColumn('seat', 'integer', (column) => column.notNull())
        .addColumn('install_hash', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('one_install_a_seat', ['order_id', 'seat'])
        .addUniqueConstraint('one_seat_an_install', ['install_hash', 'order_id'])
        .execute();
    },
  },
};
