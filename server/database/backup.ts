import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { engineAt, holdsShop, requireShop } from './open';

/** Safe beside a running merchant. It migrates nothing, so it also serves before an upgrade. */
export async function backUp(location: string, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already`);
  const engine = engineAt(location);
  await requireShop(engine);

  // A backup that was cut short must not pass for a whole one.
  const unfinished = resolve(`${file}.unfinished`);
  mkdirSync(dirname(unfinished), { recursive: true });
  writeFileSync(unfinished, '', { mode: 0o600 });
  try {
    await engine.backUp(unfinished);
    renameSync(unfinished, file);
  } finally {
    rmSync(unfinished, { force: true });
  }
}

export async function restore(location: string, file: string): Promise<void> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}`);
  const engine = engineAt(location);
  if (await holdsShop(engine)) {
    throw new Error(`There is a shop at ${engine.place}. Point DATABASE_URL at an empty place.`);
  }
  await engine.restore(resolve(file)).catch((error: Error) => {
    throw new Error(`${file} was not restored: ${error.message}`);
  });
  if (!(await holdsShop(engine))) throw new Error(`${file} is a backup of some other database`);
}
