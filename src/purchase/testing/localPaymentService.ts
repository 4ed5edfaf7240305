import type { ConfirmReply, OrderReply, Purchase, RestoreReply } from '../../../contract/api';
import type { Price } from '../../../contract/price';
import type { Answer, PaymentService } from '../paymentService';

const RECOVERY_CODE = 'TEST-C0DE-TEST-C0DE-TEST';

/** A merchant in memory, for tests and offline development. No release bundle may import it. */
export class LocalPaymentService implements PaymentService {
  /** What the next payment comes to. `unreachable` fails every call. */
  result: 'Authorised' | 'Pending' | 'Refused' | 'Cancelled' | 'unreachable' = 'Authorised';
  price: Price = { amount: 499, currency: 'USD' };
  private orders = 0;
  private paid: Purchase[] = [];
  private readonly refunded: string[] = [];

  async mayKnowInstall(): Promise<boolean> {
    return this.orders > 0;
  }

  async createOrder(): Promise<Answer<OrderReply>> {
    if (this.result === 'unreachable') return { failure: 'unreachable' };
    return { reply: { orderId: `local-${++this.orders}`, ...this.price } };
  }

  async confirm(orderId: string): Promise<Answer<ConfirmReply>> {
    if (this.result === 'unreachable') return { failure: 'unreachable' };
    if (this.refunded.includes(orderId)) return { reply: { resultCode: 'Refunded' } };
    const purchase = { purchaseRef: orderId, recoveryCode: RECOVERY_CODE };
    if (!this.paid.some(({ purchaseRef }) => purchaseRef === orderId)) {
      if (this.result !== 'Authorised') return { reply: { resultCode: this.result } };
      this.paid.push(purchase);
    }
    return { reply: { resultCode: 'Authorised', ...purchase } };
  }

  async restore(recoveryCode?: string): Promise<Answer<RestoreReply>> {
    if (this.result === 'unreachable') return { failure: 'unreachable' };
    const purchase = this.paid[0] ?? null;
    if (recoveryCode && recoveryCode !== purchase?.recoveryCode) return { failure: 'unknown_code' };
    return { reply: { purchase, refunded: [...this.refunded] } };
  }

  /** Refunds everything that was paid. */
  refund(): void {
    this.refunded.push(...this.paid.map(({ purchaseRef }) => purchaseRef));
    this.paid = [];
  }
}
