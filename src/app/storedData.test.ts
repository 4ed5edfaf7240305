import { memoryStorage } from '../storage/testing/memoryStorage';
import version1 from './testing/stored/v1-every-field.json';
import basics from './testing/stored/v1-fewest-fields.json';
import { launch, stored } from './testing/testApp';

const diskOf = (fixture, overrides = {}) =>
  memoryStorage({
    ...Object.fromEntries(
      Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
    ...overrides,
  });

/** What the stores hold, by the key that it came from. */
const contentsOf = (app) => ({
  history: { rolls: app.history.rolls },
  settings: app.settings.values,
  table: { dice: app.table.dice },
  sets: { saved: app.sets.saved, recent: app.sets.recent },
  tallies: app.tallies.lifetime,
  entitlement: { unlocked: app.entitlement.unlocked, purchaseRef: app.entitlement.purchaseRef },
});

// These fixtures stand for users' devices. Add new ones; never edit them.
describe.each([
  ['with none of the optional fields', basics],
  ['with every field', version1],
])('version 1 data %s', (_, fixture) => {
  test.each(Object.keys(fixture))('opens whole: %s', (key) => {
    const disk = diskOf(fixture);
    const opened = contentsOf(launch({ disk }))[key];
    const shared = Object.keys(opened).filter((field) => field in fixture[key].data);
    expect(shared).not.toEqual([]);
    for (const field of shared) expect(opened[field]).toEqual(fixture[key].data[field]);
    expect(disk.values.has(`${key}.unreadable`)).toBe(false);
  });

  test('is added to by the next roll', () => {
    const app = launch({ disk: diskOf(fixture) });
    const roll = app.roll();
    expect(roll.name).toBe(fixture.table.data.name);
    expect(app.relaunch().history.rolls).toEqual([roll, ...fixture.history.data.rolls]);
  });
});

/** Every way to put `wrong` in the place of one part of `value`. */
function* withOnePartReplaced(value, wrong) {
  yield wrong;
  if (typeof value !== 'object' || value === null) return;
  for (const [name, part] of Object.entries(value)) {
    for (const changed of withOnePartReplaced(part, wrong)) {
      yield Object.assign(structuredClone(value), { [name]: changed });
    }
  }
}

function* damagedTexts(original) {
  const text = JSON.stringify(original);
  for (let length = 0; length < text.length; length += 17) yield text.slice(0, length);
  const wrongs = [
    null,
    true,
    -1,
    0.5,
    1e300,
    'x',
    'x'.repeat(5000),
    [],
    {},
    Array(2000).fill('d6'),
  ];
  for (const wrong of wrongs) {
    for (const changed of withOnePartReplaced(original, wrong)) yield JSON.stringify(changed);
  }
  yield stored('x'.repeat(2_000_000));
  yield '['.repeat(100_000);
}

const ORDERS = { version: 1, data: [{ orderId: 'o1', hosted: true, status: 'checkout' }] };

test.each(Object.entries({ ...version1, orders: ORDERS }))(
  'no damage to %s stops a roll or touches another key',
  (key, original) => {
    const sound = contentsOf(launch({ disk: diskOf(version1) }));
    for (const text of damagedTexts(original)) {
      const app = launch({ disk: diskOf(version1, { [key]: text }), payments: null });
      expect({ ...contentsOf(app), [key]: null }).toEqual({ ...sound, [key]: null });
      app.add('d6');
      const roll = app.roll();
      expect(app.relaunch().history.rolls[0]).toEqual(roll);
    }
  },
);

test.each([
  ['cut short', '{"version":1,"data":{"rolls":[{"id"'],
  ['from a later format', JSON.stringify({ ...basics.history, version: 2 })],
  ['with a wrong total', JSON.stringify(basics.history).replace('"total":22', '"total":23')],
  ['with an impossible face', JSON.stringify(basics.history).replace('"units":0', '"units":1')],
])('history %s is reset, and kept under a side key', (_, text) => {
  const app = launch({ disk: diskOf(basics, { history: text }) });
  expect(app.history.rolls).toEqual([]);
  app.roll();
  expect(app.disk.values.get('history.unreadable')).toBe(text);
});

test('one damaged set, die or tally is lost alone', () => {
  const damage = (key, from, to) => ({ [key]: JSON.stringify(version1[key]).replace(from, to) });
  const disk = diskOf(version1, {
    ...damage('sets', '"d100"', '"d7"'),
    ...damage('table', '"value":7', '"value":700'),
    ...damage('tallies', '[4,7]', '[4]'),
  });
  expect(contentsOf(launch({ disk }))).toMatchObject({
    sets: { saved: version1.sets.data.saved, recent: [['d20', 'd20']] },
    table: { dice: [{ id: 'y2' }] },
    tallies: { d6: version1.tallies.data.d6 },
  });
});

test('with storage full, rolling goes on, the user is told once, and later writes catch up', () => {
  const app = launch({ disk: diskOf(basics) });
  app.disk.full = true;
  app.roll();
  app.roll();
  expect(app.history.rolls).toHaveLength(4);
  expect(app.toasts).toEqual(['History is not being saved']);
  app.disk.full = false;
  app.roll();
  expect(app.relaunch().history.rolls).toHaveLength(5);
});
