import { launch } from '../app/testing/testApp';
import { plainFormula } from '../dice/formula';

const many = (count, type) => Array(count).fill(type);
const types = (dice) => dice.map(({ type }) => type);
const values = (dice) => dice.map(({ value }) => value);

let app, table;
beforeEach(() => {
  app = launch();
  table = app.table;
});

describe('the limit', () => {
  test('a 31st die is refused with a toast', () => {
    app.add(...many(30, 'd4'), 'd8');
    expect(types(table.dice)).toEqual(many(30, 'd4'));
    expect(app.toasts).toEqual(['Table is full (30 dice)']);
  });

  test('a d100 takes two places, and is refused whole when one is left', () => {
    app.add(...many(14, 'd100'), 'd6', 'd100');
    expect(table.countOf('d100')).toBe(14);
    app.add('d6');
    expect(table.dice).toHaveLength(16);
  });

  test('held dice count', () => {
    app.add('d6');
    app.roll();
    table.hold([table.dice[0].id]);
    app.add(...many(30, 'd4'));
    expect(table.countOf('d4')).toBe(29);
    expect(app.toasts).toEqual(['Table is full (30 dice)']);
  });
});

describe('a roll', () => {
  test('of an empty table is nothing', () => {
    table.roll('shake');
    expect([table.status, app.history.rolls]).toEqual(['idle', []]);
  });

  test('cannot be changed, aborted or doubled', () => {
    app.add('d6', 'd20');
    app.roll();
    table.roll('tap');
    const before = table.dice;
    app.add('d4');
    table.tap(before[0].id);
    table.hold([before[0].id]);
    table.removeNewest('d20');
    table.clear();
    table.undo();
    table.rollFormula(plainFormula(['d8']));
    table.roll('shake');
    expect(table.dice).toBe(before);
    app.land();
    expect(app.history.rolls.map(({ trigger }) => trigger)).toEqual(['tap', 'tap']);
  });

  test('left unwatched is recorded once, with the result that it would have had', () => {
    const watched = launch();
    watched.add('d20', 'd100');
    app.add('d20', 'd100');
    table.roll('tap');
    app.setInFront(false);
    app.land();
    expect(app.history.rolls.map(({ results }) => results)).toEqual([watched.roll().results]);
  });

  test.each([
    ['Quick rolls', () => app.settings.change({ quickRolls: true })],
    ['Reduce Motion', () => app.setReduceMotion(true)],
  ])('with %s is the same roll, at once', (_, turnOn) => {
    const watched = launch();
    watched.add('d20', 'd12');
    app.add('d20', 'd12');
    turnOn();
    table.roll('tap');
    expect(table.status).toBe('settled');
    expect(table.lastRoll.results).toEqual(watched.roll().results);
  });

  test('stays as it was when the table is edited', () => {
    app.add('d6', 'd6');
    const roll = app.roll();
    app.add('d20');
    expect([table.status, table.lastRoll]).toEqual(['idle', roll]);
    expect(values(table.dice)).toEqual([...values(roll.results), undefined]);
  });
});

describe('removing', () => {
  test('takes the newest die of a type, and a held one last', () => {
    app.add('d6', 'd6', 'd6', 'd8');
    app.roll();
    const [first, , third, d8] = table.dice.map(({ id }) => id);
    table.hold([third]);
    table.removeNewest('d6');
    expect(table.dice.map(({ id }) => id)).toEqual([first, third, d8]);
    table.removeNewest('d6');
    table.removeNewest('d6');
    expect(types(table.dice)).toEqual(['d8']);
  });

  test('is undone step by step, faces and holds included', () => {
    app.add('d6', 'd8', 'd20');
    app.roll();
    table.hold([table.dice[2].id]);
    const whole = table.dice;
    table.tap(whole[0].id);
    table.clear();
    table.undo();
    expect(table.dice).toEqual(whole.slice(1));
    table.undo();
    expect([table.dice, table.canUndo]).toEqual([whole, false]);
  });

  test('cannot be undone after a roll, which would bring back old faces', () => {
    app.add('d6', 'd8');
    table.removeNewest('d8');
    app.roll();
    expect(table.canUndo).toBe(false);
  });
});

describe('a held die', () => {
  beforeEach(() => {
    app.add('d20', 'd6', 'd6');
    app.roll();
    table.hold([table.dice[0].id]);
  });

  test('keeps its face, and is recorded beside the thrown dice', () => {
    const { value } = table.dice[0];
    const roll = app.roll();
    expect(types(roll.results)).toEqual(['d6', 'd6']);
    expect(roll.held).toEqual([{ type: 'd20', value }]);
    expect(table.dice[0].value).toBe(value);
  });

  test('survives a restart, and the rest are no recent handful then either', () => {
    const reopened = app.relaunch();
    expect(reopened.table.dice).toEqual(table.dice);
    reopened.roll();
    expect(reopened.sets.recent).toEqual(app.sets.recent);
  });

  test('is replaced by a set, like any other die', () => {
    table.rollFormula(plainFormula(['d20', 'd6', 'd6']));
    app.land();
    expect([types(table.lastRoll.results), table.held]).toEqual([['d20', 'd6', 'd6'], []]);
  });

  test('is counted with the last roll only until it is returned', () => {
    app.roll();
    table.hold([table.dice[1].id]);
    expect(table.hasStaleReading).toBe(false);
    table.returnHeld();
    table.hold([table.dice[2].id]);
    expect(table.hasStaleReading).toBe(true);
  });

  test('returns on a tap', () => {
    table.tap(table.dice[0].id);
    expect([table.dice.length, table.held]).toEqual([3, []]);
  });

  test('must have been rolled', () => {
    app.add('d4');
    table.hold([table.dice[3].id]);
    expect(types(table.held)).toEqual(['d20']);
    expect(app.toasts).toEqual(['Roll this die before holding it']);
  });

  test('makes no recent handful of the rest', () => {
    app.roll();
    expect(app.sets.recent.map(({ formula }) => formula)).toEqual([
      plainFormula(['d20', 'd6', 'd6']),
    ]);
  });
});

describe('Undo', () => {
  const faces = (dice) => dice.map(({ id, value, held }) => [id, value, Boolean(held)]);
  let whole;
  beforeEach(() => {
    app.add(...many(8, 'd8'));
    app.roll();
    whole = table.dice;
  });

  test.each([[['d20']], [['d8', 'd8']], [many(9, 'd8')]])(
    'brings back the dice and faces that a set of %j replaced, and leaves History alone',
    (set) => {
      for (let tap = 0; tap < 2; tap++) {
        table.rollFormula(plainFormula(set));
        app.land();
      }
      table.undo();
      expect(faces(table.dice)).toEqual(faces(whole));
      expect([app.history.rolls.length, table.canUndo]).toEqual([3, false]);
    },
  );

  test('brings back held dice that their own set threw again', () => {
    table.hold([whole[0].id]);
    const before = table.dice;
    table.rollFormula(plainFormula(many(8, 'd8')));
    app.land();
    table.undo();
    expect(faces(table.dice)).toEqual(faces(before));
  });

  test('brings back a removed die, and keeps what was held and added since', () => {
    table.tap(whole[3].id);
    table.hold([whole[0].id]);
    app.add('d4');
    table.undo();
    expect(values(table.dice)).toEqual([...values(whole), undefined]);
    expect(table.held).toHaveLength(1);
  });

  test('makes room on a full table by taking off the newest dice', () => {
    table.clear();
    app.add(...many(21, 'd4'), 'd100', 'd6');
    table.undo();
    expect(types(table.dice)).toEqual([...many(8, 'd8'), ...many(21, 'd4')]);
  });
});

describe("a set's name", () => {
  let id;
  beforeEach(() => {
    for (const name of ['Lightning', 'Fireball']) app.sets.save({ name, notation: '8d6' });
    id = app.sets.saved[1].id;
    table.rollFormula(plainFormula(many(8, 'd6')), { setId: id });
    app.land();
  });

  test.each([
    ['nothing changes', () => {}, 'Fireball'],
    ['a die is held', () => table.hold([table.dice[0].id]), 'Fireball'],
    ['a removal is undone', () => (table.clear(), table.undo()), 'Fireball'],
    ['it is renamed', () => app.sets.save({ name: 'Blast', notation: '8d6' }, id), 'Blast'],
    [
      'its dice are edited',
      () => app.sets.save({ name: 'Fireball', notation: '9d6' }, id),
      undefined,
    ],
    ['it is deleted', () => app.sets.delete(id), undefined],
    ['a die is added', () => app.add('d6'), undefined],
    [
      'the same dice are built by hand',
      () => (table.clear(), app.add(...many(8, 'd6'))),
      undefined,
    ],
  ])('on the next roll, when %s', (_, change, name) => {
    change();
    expect(app.relaunch().roll().name).toBe(name);
  });
});

describe('a roll that is cut short', () => {
  const summary = ({ history, tallies, table }) => [
    history.rolls.map(({ results }) => results),
    tallies.lifetime,
    values(table.dice),
    table.status,
  ];
  let expected;
  beforeEach(() => {
    const watched = launch();
    for (const each of [watched, app])
      each.table.rollFormula(plainFormula(['d20', 'd100', 'd2', 'd6']));
    watched.land();
    expected = summary(watched);
  });

  test('by a kill is finished at the next launch, and only then', () => {
    const reopened = app.relaunch();
    expect(summary(reopened)).toEqual(expected);
    expect(summary(reopened.relaunch()).slice(0, 3)).toEqual(expected.slice(0, 3));
  });

  test('by a second tab is recorded once', () => {
    launch({ disk: app.disk, seed: 2 });
    app.land();
    expect(summary(app)).toEqual(expected);
  });

  test('by frames that stop finishes by itself', () => {
    jest.runAllTimers();
    expect(summary(app)).toEqual(expected);
  });
});

test('when the random source fails, nothing is rolled, the player is told, and the table works on', () => {
  app.faults.random = true;
  app.add('d6');
  table.roll('tap');
  expect([table.status, app.history.rolls, app.toasts]).toEqual([
    'idle',
    [],
    ["Couldn't roll, try again"],
  ]);
  app.faults.random = false;
  expect(app.roll().results).toHaveLength(1);
});

test('a result that equals the last one is counted as a streak', () => {
  app.add('d2');
  const rolls = Array.from({ length: 20 }, () => [app.roll().total, table.last.streak]);
  const expected = rolls.map(
    ([total], at) => at - rolls.slice(0, at).findLastIndex(([each]) => each !== total),
  );
  expect(rolls.map(([, streak]) => streak)).toEqual(expected);
  expect(Math.max(...expected)).toBeGreaterThan(1);
});
