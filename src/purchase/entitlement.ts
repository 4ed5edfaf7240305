import { z } from 'zod/v3';
import { type Purchase, referenceSchema } from '../../contract/api';
import type { Format } from '../storage/format';
import { Persisted, type Saver } from '../storage/persisted';
import { fieldsOf, storedObject } from '../storage/schemas';

const schema = storedObject({
  unlocked: z.boolean(),
  purchaseRef: referenceSchema.nullable(),
  verifiedAt: z.string().datetime().nullable(),
  recoveryCode: referenceSchema.nullable().default(null),
});

type Entitlement = z.infer<typeof schema>;

const FORMAT: Format<Entitlement> = {
  key: 'entitlement',
  migrations: [],
  schema,
  initial: { unlocked: false, purchaseRef: null, verifiedAt: null, recoveryCode: null },
  // A damaged date must not cost a buyer the unlock.
  salvage(data) {
    const { unlocked, purchaseRef, verifiedAt, recoveryCode, ...others } = fieldsOf(data);
    return {
      ...others,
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
    this.stored = new Persisted(saver, FORMAT);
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

  /** Returns whether it was saved. The merchant cannot always tell the code again, so it is kept. */
  grant({ purchaseRef, recoveryCode, codeReplaced }: Purchase): boolean {
    return this.stored.update((stored) => ({
      ...stored,
      unlocked: true,
      purchaseRef,
      verifiedAt: new Date().toISOString(),
      recoveryCode:
        recoveryCode ??
        (stored.purchaseRef === purchaseRef && !codeReplaced ? stored.recoveryCode : null),
    }));
  }

  /** Locks again only if the purchase that is stored is among those refunded. */
  revoke(refunded: readonly string[]): void {
    if (!this.unlocked || refunded.length === 0) return;
    this.stored.update((stored) =>
      refunded.some((ref) => ref === stored.purchaseRef)
        ? { ...stored, unlocked: false, verifiedAt: new Date().toISOString() }
        : stored,
    );
  }
}
