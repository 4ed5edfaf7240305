import { launch } from '../app/testing/testApp';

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

  test('held dice count, also against a set', () => {
    app.add('d6');
    app.roll();
    table.hold(table.dice[0].id);
    table.rollSet(many(30, 'd4'));
    expect(types(table.dice)).toEqual(['d6']);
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
    table.hold(before[0].id);
    table.removeNewest('d20');
    table.clear();
    table.undo();
    table.rollSet(['d8']);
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
    table.hold(third);
    table.removeNewest('d6');
    expect(table.dice.map(({ id }) => id)).toEqual([first, third, d8]);
    table.removeNewest('d6');
    table.removeNewest('d6');
    expect(types(table.dice)).toEqual(['d8']);
  });

  test('is undone step by step, faces and holds included', () => {
    app.add('d6', 'd8', 'd20');
    app.roll();
    table.hold(table.dice[2].id);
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
    table.hold(table.dice[0].id);
  });

  test('keeps its face, and is recorded beside the thrown dice', () => {
    const { value } = table.dice[0];
    const roll = app.roll();
    expect(types(roll.results)).toEqual(['d6', 'd6']);
    expect(roll.held).toEqual([{ type: 'd20', value }]);
    expect(table.dice[0].value).toBe(value);
  });

  test('survives a restart and a set', () => {
    const { table: reopened } = app.relaunch();
    expect(reopened.dice).toEqual(table.dice);
    reopened.rollSet(['d4']);
    expect([reopened.held, types(reopened.loose)]).toEqual([table.held, ['d4']]);
  });

  test('returns on a tap', () => {
    table.tap(table.dice[0].id);
    expect([table.dice.length, table.held]).toEqual([3, []]);
  });

  test('must have been rolled', () => {
    app.add('d4');
    table.hold(table.dice[3].id);
    expect(types(table.held)).toEqual(['d20']);
    expect(app.toasts).toEqual(['Roll this die before holding it']);
  });

  test('makes no recent handful of the rest', () => {
    app.roll();
    expect(app.sets.recent).toEqual([['d20', 'd6', 'd6']]);
  });
});

test("a set's name goes with its rolls until the dice are changed", () => {
  table.rollSet(many(8, 'd6'), 'Fireball');
  app.land();
  app.roll();
  app.add('d6');
  app.roll();
  expect(app.history.rolls.map(({ name }) => name)).toEqual([undefined, 'Fireball', 'Fireball']);
});
