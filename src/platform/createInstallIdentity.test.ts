import { seededRandom } from '../throw/testing/seededRandom';
import { createInstallIdentity } from './createInstallIdentity';

function setUp(saved?, seed = 1) {
  const vault = {
    read: jest.fn(async () => saved),
    write: jest.fn(async (id) => void (saved = id)),
  };
  return { vault, identity: createInstallIdentity(vault, seededRandom(seed)) };
}

test('new IDs are distinct version 4 UUIDs', async () => {
  const ids = await Promise.all(
    Array.from({ length: 100 }, (_, seed) => setUp(undefined, seed).identity.get()),
  );
  expect(new Set(ids).size).toBe(100);
  for (const id of ids) {
    expect(id).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
  }
});

test('calls at the same time, and later ones, get one ID', async () => {
  const { identity, vault } = setUp();
  const ids = [...(await Promise.all([identity.get(), identity.get()])), await identity.get()];
  expect(new Set(ids).size).toBe(1);
  expect(vault.write).toHaveBeenCalledTimes(1);
});

test('asking whether there is an ID makes none', async () => {
  const { identity } = setUp();
  expect([await identity.exists(), await identity.exists()]).toEqual([false, false]);
  await identity.get();
  expect(await identity.exists()).toBe(true);
});

test('a damaged ID is replaced', async () => {
  const { identity, vault } = setUp('{"truncated');
  expect(vault.write.mock.calls).toEqual([]);
  const id = await identity.get();
  expect(vault.write.mock.calls).toEqual([[id]]);
});

test('a vault that cannot be read is not written over, and is tried again', async () => {
  const saved = '3f2b8c1e-0d4a-4e6f-9a7b-5c8d2e1f0a3b';
  const { identity, vault } = setUp(saved);
  vault.read.mockRejectedValueOnce(new Error('Locked'));
  await expect(identity.get()).rejects.toThrow('Locked');
  expect(await identity.get()).toBe(saved);
  expect(vault.write).not.toHaveBeenCalled();
});

test('an ID that could not be saved is not handed out', async () => {
  const { identity, vault } = setUp();
  vault.write.mockRejectedValueOnce(new Error('Full'));
  await expect(identity.get()).rejects.toThrow('Full');
});
