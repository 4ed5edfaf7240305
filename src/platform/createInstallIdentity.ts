import type { RandomSource } from '../throw/random';
import type { InstallIdentity } from './services';

interface Vault {
  read(): Promise<string | undefined>;
  write(id: string): Promise<void>;
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isInstallId(value: unknown): value is string {
  return typeof value === 'string' && UUID.test(value);
}

/**
 * A purchase is tied to the ID, so one that could not be saved is never handed out, and a vault
 * that could not be read is never written over. Both reject, and the next call tries again.
 */
export function createInstallIdentity(vault: Vault, random: RandomSource): InstallIdentity {
  let pending: Promise<string> | undefined;

  async function readOrCreate() {
    const saved = await vault.read();
    if (isInstallId(saved)) return saved;
    const id = randomUuid(random);
    await vault.write(id);
    return id;
  }

  return {
    get: () => (pending ??= readOrCreate().finally(() => (pending = undefined))),
    exists: async () => isInstallId(await vault.read()),
  };
}

/** RFC 9562 version 4. Hermes has no crypto.randomUUID. */
function randomUuid(random: RandomSource): string {
  const words = new Uint32Array(4);
  random(words);
  const hex = Array.from(words, (word) => word.toString(16).padStart(8, '0')).join('');
  const variant = '89ab'.charAt(parseInt(hex.charAt(16), 16) % 4);
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, `$1-$2-4$3-${variant}$4-`);
}
