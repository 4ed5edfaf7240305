import { launch } from '../app/testing/testApp';
import { plainFormula, typesOf } from '../dice/formula';
import { formatNotation } from '../dice/notation/format';
import { formulaFrom } from '../dice/testing/formulas';
import { lengthOf } from './names';
import { STARTERS, setsOf } from './starters';

const names = (sets) => sets.saved.map(({ name }) => name);
const recentOf = (sets) => sets.recent.map(({ formula }) => formula);

let app, sets;
beforeEach(() => {
  app = launch();
  sets = app.sets;
});

test('sets are saved, edited, reordered and deleted, and outlast a restart', () => {
  for (const name of ['A', 'B', 'C']) sets.save({ name, notation: 'd6' });
  const [a, b, c] = sets.saved.map(({ id }) => id);
  sets.save({ name: '  <b>Fire   ball</b> ', notation: '2 D8' }, b);
  sets.move(c, 1);
  sets.move(a, -1);
  expect(names(sets)).toEqual(['A', 'C', '<b>Fire ball</b>']);
  sets.delete(a);
  expect(app.relaunch().sets.saved).toMatchObject([
    { id: c, name: 'C', formula: plainFormula(['d6']) },
    { id: b, name: '<b>Fire ball</b>', formula: plainFormula(['d8', 'd8']) },
  ]);
});

test('each bad field gets its own error, and nothing is saved', () => {
  expect(sets.save({ name: 'x'.repeat(41), notation: '3d1' })).toEqual({
    name: 'too-long',
    notation: { kind: 'unknown-die', text: 'd1' },
  });
  expect(sets.save({ name: `e${'\u0301'.repeat(600)}`, notation: 'd6' }).name).toBe('too-long');
  expect(sets.saved).toEqual([]);
});

test.each(['', ' ', '\u200B'])('a set needs no name: %j', (name) => {
  sets.save({ name, notation: '2d6' });
  app.table.rollFormula(sets.saved[0].formula, { setId: sets.saved[0].id });
  app.land();
  const again = app.relaunch();
  expect([names(again.sets), again.history.rolls[0].name]).toEqual([[undefined], undefined]);
});

test.each(['x', 'e\u0301', '🇵🇹', '👩🏽‍❤️‍💋‍👨🏿', 'नि'])(
  'a name holds 40 of %s, in History too',
  (character) => {
    const name = character.repeat(40);
    expect(sets.save({ name: name + character, notation: 'd6' })).toEqual({ name: 'too-long' });
    sets.save({ name, notation: 'd6' });
    app.table.rollFormula(sets.saved[0].formula, { name });
    app.land();
    expect(app.relaunch().history.rolls[0].name).toBe(name);
  },
);

test('a 51st set is refused, and the 50 can still be edited', () => {
  for (let n = 0; n < 50; n++) sets.save({ name: `Set ${n}`, notation: 'd6' });
  expect(sets.save({ name: 'One more', notation: 'd6' })).toEqual({ set: 'no-room' });
  expect(sets.save({ name: 'Renamed', notation: 'd6' }, sets.saved[0].id)).toBeUndefined();
  expect(sets.saved).toHaveLength(50);
});

test('the five latest handfuls are kept, and a repeat does not move', () => {
  for (const type of ['d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd6'])
    sets.noteHandful(plainFormula([type]));
  expect(recentOf(sets).flatMap(typesOf)).toEqual(['d12', 'd10', 'd8', 'd6', 'd4']);
});

test('a handful that is saved is no longer listed as recent', () => {
  sets.noteHandful(plainFormula(['d20', 'd6']));
  sets.save({ name: 'Strike', notation: 'd6+d20' });
  expect(sets.recent).toEqual([]);
});

test('sets and recent handfuls keep their rules, and the same dice may have several', () => {
  const formulas = ['2d20', '2d20kl1', '2d20kh1+5'].map(formulaFrom);
  formulas.forEach((formula) => sets.noteHandful(formula));
  sets.save({ name: 'Attack', notation: 'd20 adv + 5' });
  const { saved, recent } = app.relaunch().sets;
  expect([saved[0].formula, ...recentOf({ recent })]).toEqual(formulas.reverse());
});

describe('bags', () => {
  const axe = { name: 'Axe', formula: formulaFrom('1d12+3') };
  const bagNames = ({ bags }) => bags.map(({ name }) => name);

  test('each has its own sets and recent handfuls, and the one in use outlasts a restart', () => {
    sets.save({ name: 'Bow', notation: 'd8' });
    sets.noteHandful(formulaFrom('3d4'));
    sets.addBag('Thorin', [axe]);
    const again = app.relaunch().sets;
    expect([again.bag.name, names(again), again.recent]).toEqual(['Thorin', ['Axe'], []]);
    again.switchTo(again.bags[0].id);
    expect([names(again), recentOf(again).map(formatNotation)]).toEqual([['Bow'], ['3d4']]);
  });

  test('a newcomer who picks a game still has one bag, with their recent handfuls', () => {
    sets.noteHandful(formulaFrom('3d4'));
    sets.addBag('Thorin', [axe]);
    expect([bagNames(sets), sets.recent.length]).toEqual([['Thorin'], 1]);
  });

  test('no two have one name', () => {
    const long = '🎲'.repeat(40);
    for (const name of ['A', 'A', 'A', long, long]) sets.addBag(name, []);
    sets.renameBag(sets.bags[0].id, 'A');
    sets.renameBag(sets.bags[1].id, 'A 3');
    expect(bagNames(sets).slice(0, 4)).toEqual(['A', 'A 3 2', 'A 3', long]);
    expect([lengthOf(sets.bag.name), sets.bag.name.slice(-3)]).toEqual([40, '… 2']);
  });

  test('a 21st is refused, and deleting them all leaves an empty one', () => {
    for (let n = 0; n < 20; n++) expect(sets.addBag('Bag', [axe])).toBe(true);
    expect(sets.addBag('Bag', [axe])).toBe(false);
    for (let n = 0; n < 20; n++) sets.deleteBag(sets.bag.id);
    expect([bagNames(sets), sets.saved]).toEqual([[undefined], []]);
  });

  test('the set on the table keeps its name in another bag, until its own bag goes', () => {
    sets.addBag('Thorin', [axe]);
    const { id } = sets.bag;
    app.table.rollFormula(axe.formula, { setId: sets.saved[0].id });
    app.land();
    sets.addBag('Elf', []);
    expect(app.roll().name).toBe('Axe');
    sets.deleteBag(id);
    expect(app.roll().name).toBeUndefined();
  });

  test('a set that is being edited stays in its bag when another tab switches', () => {
    sets.addBag('Thorin', [axe]);
    const { id } = sets.saved[0];
    launch({ disk: app.disk, seed: 2 }).sets.addBag('Elf', []);
    sets.save({ name: 'Maul', notation: '2d6' }, id);
    expect(sets.bags.map(names)).toEqual([['Maul'], []]);
  });

  test('with storage full, none is added, renamed or deleted', () => {
    sets.addBag('Thorin', [axe]);
    app.disk.full = true;
    const { id } = sets.bag;
    const done = [
      sets.addBag('A', []),
      sets.renameBag(id, 'B'),
      sets.put([axe]),
      sets.deleteBag(id),
    ];
    expect([done.includes(true), bagNames(sets), names(sets)]).toEqual([
      false,
      ['Thorin'],
      ['Axe'],
    ]);
  });

  test.each(STARTERS)('every set of the $name starter is saved as it is written', (starter) => {
    sets.addBag(starter.name, setsOf(starter));
    const { saved } = app.relaunch().sets;
    expect(saved.map(({ name, notation }) => [name, notation])).toEqual(
      Object.entries(starter.sets),
    );
  });
});
