import { z } from 'zod/v3';
import { type Purchase, referenceSchema } from '../../contract/api';
import type { Format, Persisted, Saver } from '../storage/persisted';
import { fieldsOf } from '../storage/schemas';

const schema = z.object({
  unlocked: z.boolean(),
  purchaseRef: referenceSchema.nullable(),
  verifiedAt: z.string().datetime().nullable(),
  recoveryCode: referenceSchema.nullable().default(null),
});

type Entitlement = z.infer<typeof schema>;

const FORMAT: Format<Entitlement> = {
  key: 'entitlement',
  version: 1,
  schema,
  initial: { unlocked: false, purchaseRef: null, verifiedAt: null, recoveryCode: null },
  // A damaged date must not cost a buyer the unlock.
  salvage(data) {
    const { unlocked, purchaseRef, verifiedAt, recoveryCode } = fieldsOf(data);
    return {
      unlocked: unlocked === true,
      purchaseRef: schema.shape.purchaseRef.catch(null).parse(purchaseRef),
      verifiedAt: schema.shape.verifiedAt.catch(null).parse(verifiedAt),
      recoveryCode: schema.shape.recoveryCode.catch(null).parse(recoveryCode),
    };
  },
};

export class EntitlementStore {
  private readonly stored: Persisted<Entitlement>;

  constructor(saver: Saver) {
    this.stored = saver.open(FORMAT);
  }

  get unlocked(): boolean {
    return this.stored.value.unlocked;
  }

  /** Outlasts a refund, because a refund can fail and a chargeback can be reversed. */
  get purchaseRef(): string | null {
    return this.stored.value.purchaseRef;
  }

  get recoveryCode(): string | null {
    return this.unlocked ? this.stored.value.recoveryCode : null;
  }

  /** Returns whether it was saved. The merchant tells a code only to its buyer, so it is kept. */
  grant({ purchaseRef, recoveryCode }: Purchase): boolean {
    return this.stored.update((held) => ({
      unlocked: true,
      purchaseRef,
      verifiedAt: new Date().toISOString(),
      recoveryCode: recoveryCode ?? (held.purchaseRef === purchaseRef ? held.recoveryCode : null),
    }));
  }

  /** Locks again only if the purchase that is held is among those refunded. */
  revoke(refunded: readonly string[]): void {
    if (!this.unlocked || refunded.length === 0) return;
    this.stored.update((held) =>
      refunded.some((ref) => ref === held.purchaseRef)
        ? { ...held, unlocked: false, verifiedAt: new Date().toISOString() }
        : held,
    );
  }
}
