import { z } from 'zod/v3';
import type { Format, Persisted, Saver } from '../stores/persisted';

const schema = z.object({
  unlocked: z.boolean(),
  purchaseRef: z.string().nullable(),
  verifiedAt: z.string().datetime().nullable(),
});

type Entitlement = z.infer<typeof schema>;

const FORMAT: Format<Entitlement> = {
  key: 'entitlement',
  version: 1,
  schema,
  initial: { unlocked: false, purchaseRef: null, verifiedAt: null },
};

export class EntitlementStore {
  private readonly stored: Persisted<Entitlement>;

  constructor(saver: Saver) {
    this.stored = saver.open(FORMAT);
  }

  get unlocked(): boolean {
    return this.stored.value.unlocked;
  }
}
