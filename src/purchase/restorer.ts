import type { RestoreReply } from '../../contract/api';
import { recoveryCodeSchema } from '../../contract/recoveryCode';
import type { Toaster } from '../platform/services';
import type { Delivery } from './delivery';
import type { EntitlementStore } from './entitlement';
import { CODE_ERRORS, type Finding, FINDINGS, NOTICES } from './messages';
import type { PaymentService } from './paymentService';
import type { SavedOrders } from './savedOrders';

interface Dependencies {
  payments: PaymentService | undefined;
  entitlement: EntitlementStore;
  toaster: Toaster;
}

/** Brings the entitlement into line with the merchant's record of this install. */
export class Restorer {
  constructor(
    private readonly deps: Dependencies,
    private readonly orders: SavedOrders,
    private readonly delivery: Delivery,
  ) {}

  /** Tells the user how it went, or gives what was found where a recovery code is the next step. */
  async restore(): Promise<'done' | Finding> {
    const { payments, entitlement, toaster } = this.deps;
    const answer = await payments?.restore();
    if (!answer || answer.failure === 'unreachable') {
      toaster.show(answer ? NOTICES.unreachable : NOTICES.unavailable, 'error');
      return 'done';
    }
    const { reply } = answer;
    if (reply) this.apply(reply, true);
    if (reply?.purchase) return 'done';
    if (entitlement.unlocked) return 'not-found';
    if (this.orders.processing) return 'processing';
    return reply?.refunded.length ? 'refunded' : 'not-found';
  }

  /** Unlocks with a recovery code as it was typed, or gives the reason why not. */
  async redeem(typed: string): Promise<string | undefined> {
    const code = recoveryCodeSchema.safeParse(typed);
    if (!code.success) return code.error.issues[0]?.message;
    if (!this.deps.payments) return NOTICES.unavailable;

    const { reply, failure } = await this.deps.payments.restore(code.data);
    if (failure === 'unreachable') return NOTICES.unreachable;
    if (failure === 'code_used_up' || failure === 'code_refunded') return CODE_ERRORS[failure];
    if (!reply?.purchase) return CODE_ERRORS.unknown_code;
    this.apply(reply, true);
    return undefined;
  }

  /** Quietly asks what this install has bought. One that the merchant never met asks nothing. */
  async verify(): Promise<void> {
    const { payments, entitlement } = this.deps;
    const hasBought = entitlement.unlocked || entitlement.purchaseRef !== null;
    if (!payments || !(hasBought || (await payments.mayKnowInstall()))) return;
    const { reply } = await payments.restore();
    if (reply) this.apply(reply, false);
  }

  private apply({ purchase, pending, refunded }: RestoreReply, asked: boolean): void {
    const { entitlement, toaster } = this.deps;
    if (purchase) {
      return this.delivery.deliver(purchase, {
        paid: this.orders.find(purchase.purchaseRef),
        asked,
      });
    }
    if (pending && pending !== this.orders.processing?.orderId) {
      const known = this.orders.find(pending);
      this.orders.save({ ...known, orderId: pending, hosted: true, status: 'processing' });
    }
    const wasUnlocked = entitlement.unlocked;
    entitlement.revoke(refunded);
    if (wasUnlocked && !entitlement.unlocked && !asked) toaster.show(FINDINGS.refunded);
  }
}
