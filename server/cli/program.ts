import type { Writable } from 'node:stream';
import { Command } from 'commander';
import { backUp, restore } from '../database/backup';
import { Ledger } from '../database/ledger';
import { engineAt, holdsShop, openDatabase } from '../database/open';
import type { Gateway } from '../gateways/gateway';
import { describeBuyer } from './describeBuyer';
import { exportSales } from './exportSales';
import { eraseBuyer, findSale, issueCode, refundSale } from './support';

const REFERENCE = "an order reference, a recovery code, or the provider's payment reference";

/** `settings` is read only when a command runs, so that help needs none. */
export function createProgram(
  settings: () => { database: string; gateway: Gateway },
  out: Writable,
): Command {
  const print = (text: string) => void out.write(`${text}\n`);

  async function withLedger(work: (ledger: Ledger, gateway: Gateway) => Promise<string | void>) {
    const { database, gateway } = settings();
    const db = await openDatabase(database);
    const result = await work(new Ledger(db, gateway.name), gateway).finally(() => db.destroy());
    if (result) print(result);
  }

  const program = new Command('shop').description(
    "Runs the shop. It takes the merchant's environment variables, and is safe while that runs.",
  );

  program
    .command('init')
    .description('make a new, empty database at DATABASE_URL')
    .action(async () => {
      const { database } = settings();
      const engine = engineAt(database);
      if (await holdsShop(engine)) throw new Error(`There is a shop at ${engine.place} already`);
      await (await openDatabase(database, { create: true })).destroy();
      print(`Made a new shop at ${engine.place}`);
    });

  program
    .command('find')
    .description('show an order, and the others that its buyer placed')
    .argument('<reference...>', REFERENCE)
    .action((words: string[]) =>
      withLedger(async (ledger) => describeBuyer(ledger, await findSale(ledger, words))),
    );

  program
    .command('refund')
    .description('refund an order, or given a payment reference, that payment alone')
    .argument('<reference...>', REFERENCE)
    .action((words: string[]) =>
      withLedger(async (ledger, gateway) =>
        refundSale(ledger, gateway, await findSale(ledger, words)),
      ),
    );

  program
    .command('new-code')
    .description("replace a purchase's recovery code, and print the new one")
    .argument('<reference...>', REFERENCE)
    .action((words: string[]) =>
      withLedger(async (ledger) => issueCode(ledger, await findSale(ledger, words))),
    );

  program
    .command('erase')
    .description("delete all that is kept about an order's buyer")
    .argument('<reference...>', REFERENCE)
    .option('--yes', 'do it; without this, only say what would go')
    .action((words: string[], { yes = false }: { yes?: boolean }) =>
      withLedger(async (ledger) => eraseBuyer(ledger, await findSale(ledger, words), yes)),
    );

  program
    .command('export')
    .description('print every payment as CSV')
    .action(() => withLedger((ledger) => exportSales(ledger, out)));

  program
    .command('backup')
    .description('write the database, as it is at one instant, to a new file')
    .argument('<file>')
    .action(async (file: string) => {
      await backUp(settings().database, file);
      print(`Backed up to ${file}`);
    });

  program
    .command('restore')
    .description('put a backup at DATABASE_URL, where there must be no shop yet')
    .argument('<file>')
    .action(async (file: string) => {
      const { database } = settings();
      await restore(database, file);
      print(`Restored to ${engineAt(database).place}`);
    });

  return program;
}
