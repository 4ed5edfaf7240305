import { z } from 'zod/v3';
import type { Toaster } from '../platform/services';
import { CLASSIC, type Skin, skinById } from '../skins/skins';
import type { Format } from '../storage/format';
import { Persisted, type Saver } from '../storage/persisted';
import { idSchema, soundFields, storedObject } from '../storage/schemas';

const schema = storedObject({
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
  migrations: [],
  schema,
  initial: schema.parse({}),
  salvage: (data) => soundFields(data, schema),
};

export class SettingsStore {
  private readonly stored: Persisted<Settings>;

  constructor(
    saver: Saver,
    private readonly entitlement: { readonly unlocked: boolean },
    private readonly toaster: Toaster,
  ) {
    this.stored = new Persisted(saver, FORMAT);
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

  /** Returns whether it was saved. If not, the user is told, and it holds until the app closes. */
  change(changes: Partial<Settings>): boolean {
    const saved = this.stored.update((settings) => ({ ...settings, ...changes }));
    if (!saved) this.toaster.show('Changed for now, but not saved', 'error');
    return saved;
  }
}
