import { launch } from '../app/testing/testApp';
import { plainFormula, typesOf } from '../dice/formula';
import { formulaFrom } from '../dice/testing/formulas';

const names = (sets) => sets.saved.map(({ name }) => name);

let app, sets;
beforeEach(() => {
  app = launch();
  sets = app.sets;
});

test('sets are saved, edited, reordered and deleted, and outlast a restart', () => {
  for (const name of ['A', 'B', 'C']) sets.save({ name, notation: 'd6' });
  const [a, b, c] = sets.saved.map(({ id }) => id);
  sets.save({ name: '  <b>Fire   ball</b> ', notation: '2 D8' }, b);
  sets.move(c, -1);
  sets.move(a, -1);
  expect(names(sets)).toEqual(['A', 'C', '<b>Fire ball</b>']);
  sets.delete(a);
  expect(app.relaunch().sets.saved).toEqual([
    { id: c, name: 'C', formula: plainFormula(['d6']) },
    { id: b, name: '<b>Fire ball</b>', formula: plainFormula(['d8', 'd8']) },
  ]);
});

test('each bad field gets its own error, and nothing is saved', () => {
  expect(sets.save({ name: ' ', notation: '3d1' })).toEqual({
    name: 'empty',
    notation: { kind: 'unknown-die', text: 'd1' },
  });
  expect(sets.save({ name: 'x'.repeat(41), notation: 'd6' }).name).toBe('too-long');
  expect(sets.saved).toEqual([]);
});

test('a 51st set is refused, and the 50 can still be edited', () => {
  for (let n = 0; n < 50; n++) sets.save({ name: `Set ${n}`, notation: 'd6' });
  expect(sets.save({ name: 'One more', notation: 'd6' })).toEqual({ set: 'no-room' });
  expect(sets.save({ name: 'Renamed', notation: 'd6' }, sets.saved[0].id)).toBeUndefined();
  expect(sets.saved).toHaveLength(50);
});

test('the five latest handfuls are kept, and a repeat does not move', () => {
  for (const type of ['d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd6'])
    sets.noteHandful(plainFormula([type]));
  expect(sets.recent.flatMap(typesOf)).toEqual(['d12', 'd10', 'd8', 'd6', 'd4']);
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
  expect([saved[0].formula, ...recent]).toEqual(formulas.reverse());
});
