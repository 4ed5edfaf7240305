import { z } from 'zod/v3';
import { CLASSIC, type Skin, skinById } from '../skins/skins';
import type { Format, Persisted, Saver } from '../storage/persisted';
import { fieldsOf, idSchema } from '../storage/schemas';

const schema = z.object({
  sound: z.boolean().default(true),
  haptics: z.boolean().default(true),
  shakeEnabled: z.boolean().default(true),
  shakeSensitivity: z.enum(['low', 'medium', 'high']).default('medium'),
  selectedSkinId: idSchema.default(CLASSIC.id),
  quickRolls: z.boolean().default(false),
  keepAwake: z.boolean().default(false),
});

export type Settings = z.infer<typeof schema>;

const FORMAT: Format<Settings> = {
  key: 'settings',
  version: 1,
  schema,
  initial: schema.parse({}),
  salvage(data) {
    const sound = Object.entries(fieldsOf(data)).filter(
      ([name, value]) => schema.safeParse({ [name]: value }).success,
    );
    return schema.parse(Object.fromEntries(sound));
  },
};

export class SettingsStore {
  private readonly stored: Persisted<Settings>;

  constructor(
    saver: Saver,
    private readonly entitlement: { readonly unlocked: boolean },
  ) {
    this.stored = saver.open(FORMAT);
  }

  get values(): Readonly<Settings> {
    return this.stored.value;
  }

  /** The selected skin, or classic while that one is locked or unknown. The choice is kept. */
  get skin(): Skin {
    const skin = skinById(this.values.selectedSkinId);
    return skin && !this.isLocked(skin) ? skin : CLASSIC;
  }

  isLocked(skin: Skin): boolean {
    return !skin.free && !this.entitlement.unlocked;
  }

  change(changes: Partial<Settings>): void {
    this.stored.update((settings) => ({ ...settings, ...changes }));
  }
}
