// Sharing a purchase through its recovery code. Each install that uses the code takes a seat.
import type { Purchase } from '../contract/api';
import { CODE_INSTALLS, CODE_RATE } from '../contract/recoveryCode';
import { hashCredential, recoveryCodeFor, sealCode, unsealCode } from './credentials';
import type { Ledger } from './database/ledger';
import type { Order, Seat } from './database/schema';
import { RefusedRequest } from './errors';
import type { Sale } from './standing';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Only the newest seats count. The others have given way. */
function seatHeld(seats: Seat[], installHash: string): Seat | undefined {
  return seats.slice(-CODE_INSTALLS).find((seat) => seat.installHash === installHash);
}

/** The purchases in which an install holds a seat, and the refunded ones in which it ever did. */
export async function salesRecoveredBy(ledger: Ledger, installHash: string): Promise<Sale[]> {
  const sales = [];
  for (const { orderId } of await ledger.seats.ofInstall(installHash)) {
    const sale = await ledger.saleById(orderId);
    const held = seatHeld(await ledger.seats.ofOrder(orderId), installHash);
    if (sale?.standing === 'refunded' || (sale?.standing === 'paid' && held)) sales.push(sale);
  }
  return sales;
}

export async function takeSeat(
  ledger: Ledger,
  order: Order,
  installId: string,
  code: string,
): Promise<void> {
  if (code === recoveryCodeFor(installId, order.id)) return;
  const installHash = hashCredential(installId);
  const sealedCode = sealCode(code, installId);

  await ledger.exclusively(order.id, async ({ seats }) => {
    const taken = await seats.ofOrder(order.id);
    const held = seatHeld(taken, installHash);
    if (held) return seats.save({ ...held, sealedCode });

    const since = new Date(Date.now() - CODE_RATE.days * DAY_MS).toISOString();
    const recent = taken.filter(({ takenAt }) => takenAt !== null && takenAt > since);
    if (recent.length >= CODE_RATE.installs) throw new RefusedRequest('code_used_up');
    const seat = (taken.at(-1)?.seat ?? 0) + 1;
    const takenAt = new Date().toISOString();
    await seats.save({ orderId: order.id, seat, installHash, takenAt, sealedCode });
  });
}

/** A paid order as this install is told of it. A code is only told to an install that has had it. */
export async function purchaseOf(
  ledger: Ledger,
  order: Order,
  installId: string,
): Promise<Purchase> {
  const purchaseRef = order.id;
  const derived = recoveryCodeFor(installId, order.id);
  if (hashCredential(derived) === order.codeHash) return { purchaseRef, recoveryCode: derived };

  const seats = await ledger.seats.ofInstall(hashCredential(installId));
  const sealed = seats.find(({ orderId }) => orderId === order.id)?.sealedCode;
  const typed = sealed && unsealCode(sealed, installId);
  if (typed && hashCredential(typed) === order.codeHash)
    return { purchaseRef, recoveryCode: typed };
  return { purchaseRef, recoveryCode: null, codeReplaced: order.codeReplacedAt ? true : undefined };
}
