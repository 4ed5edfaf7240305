import type { RestoreReply } from '../../contract/api';
import { recoveryCodeSchema } from '../../contract/recoveryCode';
import type { Toaster } from '../platform/services';
import type { EntitlementStore } from './entitlement';
import { CODE_ERRORS, NOTICES, TOASTS } from './messages';
import type { PaymentService } from './paymentService';

/** Brings the entitlement into line with the merchant's record of this install. */
export class Restorer {
  constructor(
    private readonly payments: PaymentService | undefined,
    private readonly entitlement: EntitlementStore,
    private readonly toaster: Toaster,
  ) {}

  /** Tells the user how it went, except for `not-found`, where a recovery code is the next step. */
  async restore(): Promise<'done' | 'not-found'> {
    const answer = await this.payments?.restore();
    if (!answer || answer.failure === 'unreachable') {
      this.toaster.show(answer ? NOTICES.unreachable : NOTICES.unavailable, 'error');
      return 'done';
    }
    const saved = !answer.reply || this.apply(answer.reply);
    if (!this.entitlement.unlocked) return 'not-found';
    this.announce(saved);
    return 'done';
  }

  /** Unlocks with a recovery code as it was typed, or gives the reason why not. */
  async redeem(typed: string): Promise<string | undefined> {
    const code = recoveryCodeSchema.safeParse(typed);
    if (!code.success) return code.error.issues[0]?.message;
    if (!this.payments) return NOTICES.unavailable;

    const { reply, failure } = await this.payments.restore(code.data);
    if (failure === 'unreachable') return NOTICES.unreachable;
    if (failure === 'code_used_up' || failure === 'code_refunded') return CODE_ERRORS[failure];
    if (!reply?.purchase) return CODE_ERRORS.unknown_code;
    this.announce(this.entitlement.grant(reply.purchase));
    return undefined;
  }

  /** Quietly asks whether a purchase still stands. An install that never made one asks nothing. */
  async verify(): Promise<void> {
    if (!this.entitlement.unlocked && this.entitlement.purchaseRef === null) return;
    const answer = await this.payments?.restore();
    if (answer?.reply) this.apply(answer.reply);
  }

  /** Returns false if a purchase could not be saved. */
  private apply({ purchase, refunded }: RestoreReply): boolean {
    if (purchase) return this.entitlement.grant(purchase);
    const wasUnlocked = this.entitlement.unlocked;
    this.entitlement.revoke(refunded);
    if (wasUnlocked && !this.entitlement.unlocked) this.toaster.show(TOASTS.refunded);
    return true;
  }

  private announce(saved: boolean): void {
    this.toaster.show(saved ? TOASTS.restored : TOASTS.unsaved, saved ? 'done' : 'error');
  }
}
