import type { Migration } from 'kysely';

/** Applied at start in the order of their names. Add to the list; never edit one that has run. */
export const migrations: Record<string, Migration> = {
  // Release 1.0.0 ran this with no transaction, so a part of it may be there already.
  '001-orders-events-recoveries': {
    async up({ schema }) {
      await schema
        .createTable('orders')
        .ifNotExists()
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
      await schema
        .createIndex('orders_by_install')
        .ifNotExists()
        .on('orders')
        .column('install_hash')
        .execute();
      await schema
        .createIndex('orders_by_age')
        .ifNotExists()
        .on('orders')
        .column('created_at')
        .execute();

      // No foreign key: a refund can arrive before the payment that ties it to an order.
      await schema
        .createTable('events')
        .ifNotExists()
        .addColumn('payment_ref', 'text', (column) => column.notNull())
        .addColumn('kind', 'text', (column) => column.notNull())
        .addColumn('reference', 'text', (column) => column.notNull())
        .addColumn('order_id', 'text', (column) => column.notNull())
        .addColumn('amount', 'double precision')
        .addColumn('currency', 'text')
        .addColumn('occurred_at', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('events_once', ['payment_ref', 'kind', 'reference'])
        .execute();
      await schema
        .createIndex('events_by_order')
        .ifNotExists()
        .on('events')
        .column('order_id')
        .execute();

      await schema
        .createTable('recoveries')
        .ifNotExists()
        .addColumn('order_id', 'text', (column) => column.notNull().references('orders.id'))
        .addColumn('seat', 'integer', (column) => column.notNull())
        .addColumn('install_hash', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('one_install_a_seat', ['order_id', 'seat'])
        .addUniqueConstraint('one_seat_an_install', ['install_hash', 'order_id'])
        .execute();
    },
  },

  '002-refunds-seats-locks': {
    async up({ schema }) {
      await schema.alterTable('orders').addColumn('code_replaced_at', 'text').execute();
      await schema.alterTable('recoveries').addColumn('taken_at', 'text').execute();
      await schema.alterTable('recoveries').addColumn('sealed_code', 'text').execute();

      await schema
        .createTable('refund_queue')
        .addColumn('key', 'text', (column) => column.primaryKey().notNull())
        .addColumn('payment_ref', 'text', (column) => column.notNull())
        .addColumn('order_id', 'text', (column) => column.notNull())
        .addColumn('paid', 'double precision', (column) => column.notNull())
        .addColumn('amount', 'double precision', (column) => column.notNull())
        .addColumn('currency', 'text', (column) => column.notNull())
        .addColumn('claimed_until', 'text', (column) => column.notNull())
        .execute();

      await schema
        .createTable('locks')
        .addColumn('name', 'text', (column) => column.primaryKey().notNull())
        .execute();
    },
  },
};
