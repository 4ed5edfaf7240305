import fc from 'fast-check';
import { z } from 'zod/v3';
import { Persisted } from './persisted';
import { memoryStorage, saverOn } from './testing/memoryStorage';

/** Version 1 was one word, version 2 a sentence, and version 3 is a list of words. */
const WORDS = {
  key: 'words',
  migrations: [(word) => `${word.trim()} again`, (sentence) => sentence.split(' ')],
  schema: z.array(z.string()),
  initial: [],
};

const holding = (version, data) => memoryStorage({ words: JSON.stringify({ version, data }) });
const open = (disk, onFailure) => new Persisted(saverOn(disk, onFailure), WORDS);
const adding = (word) => (words) => [...words, word];

test.each([
  [1, 'roll'],
  [2, 'roll again'],
  [3, ['roll', 'again']],
])(
  'version %i goes through the migrations after it, and is saved as the newest',
  (version, data) => {
    const disk = holding(version, data);
    open(disk).update(adding('now'));
    expect(JSON.parse(disk.values.get('words'))).toMatchObject({
      version: 3,
      data: ['roll', 'again', 'now'],
    });
  },
);

test('data that a migration cannot take is kept under the side key', () => {
  const disk = holding(1, 7);
  expect(open(disk).value).toEqual([]);
  expect(disk.values.get('words.unreadable')).toBe('{"version":1,"data":7}');
});

test('a newer version that another tab writes is never written over, however long', () => {
  const disk = holding(3, []);
  const onFailure = jest.fn();
  const words = open(disk, onFailure);
  words.update(adding('before'));
  const newer = JSON.stringify({ version: 4, data: 'x'.repeat(600_000) });
  disk.openTab().set('words', newer);
  expect(words.update(adding('after'))).toBe(false);
  expect([...disk.values]).toEqual([['words', newer]]);
  expect(onFailure.mock.calls).toEqual([['newer']]);
});

test('a change that must be saved leaves no trace when it cannot be', () => {
  const disk = holding(3, []);
  const words = open(disk);
  disk.full = true;
  words.update(adding('kept'));
  expect(words.updateIfSaved(adding('refused'))).toBe(false);
  disk.full = false;
  open(disk).update(adding('other'));
  expect(open(disk).value).toEqual(['other', 'kept']);
});

test('changes with one ID are made once, in turn or at once', () => {
  const disk = holding(3, []);
  const tabs = [open(disk), open(disk)];
  tabs.forEach((tab) => tab.update(adding('a'), 'a'));
  disk.atOnce(() => tabs.forEach((tab) => tab.update(adding('b'), 'b')));
  open(disk).update(adding('b'), 'b');
  expect(open(disk).value).toEqual(['a', 'b']);
});

test('a change that was repeated late is not made again when it leaves the list', () => {
  const disk = holding(3, []);
  const [busy, late] = [open(disk), open(disk)];
  busy.update(adding('once'), 'once');
  for (let count = 0; count < 40; count++) {
    busy.update(adding('other'));
    if (count === 10) late.update(adding('once'), 'once');
  }
  expect(busy.value.filter((word) => word === 'once')).toHaveLength(1);
});

test('however the writes of three tabs collide, each change is made exactly once', () => {
  const instants = fc.array(fc.array(fc.nat(2), { maxLength: 6 }), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(instants, (all) => {
      const disk = memoryStorage();
      const tabs = [open(disk), open(disk), open(disk)];
      const made = [];
      const change = (tab) => {
        made.push(String(made.length));
        tabs[tab].update(adding(made.at(-1)));
      };
      for (const writers of all) disk.atOnce(() => writers.forEach(change));
      for (const tab of [...tabs, open(disk)])
        expect([...tab.value].sort()).toEqual([...made].sort());
    }),
    { seed: 1 },
  );
});
