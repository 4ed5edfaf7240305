import { launch } from '../app/testing/testApp';
import { sumOf } from '../dice/sum';
import { saverOn } from '../storage/testing/memoryStorage';
import { TableStore } from './table';

/** A table on which the second die is thrown three times in every roll. */
function openTable(app) {
  const followUp = (landings) => (landings.length < 5 ? [landings[1].dieId] : []);
  return new TableStore({ ...app, saver: saverOn(app.disk), toaster: { show() {} }, followUp });
}

test.each([
  ['is watched', (app) => (app.land(), app.land())],
  ['is left', (_, table) => table.finishRoll()],
  ['is picked up by another launch', (app) => openTable(app)],
])('a roll of three throws that %s is one entry, and counts every face', (_, finish) => {
  const app = launch();
  const table = openTable(app);
  table.rollHandful(['d4', 'd100', 'd20']);
  app.land();
  const [d4, , d20] = table.dice.map(({ value }) => value);
  expect([table.rolling, app.history.rolls]).toEqual([true, []]);

  finish(app, table);
  const faces = app.disk.dataOf('table').dice.map(({ value }) => value);
  expect([faces[0], faces[2]]).toEqual([d4, d20]);
  expect(app.history.rolls.map(({ results }) => results.map(({ value }) => value))).toEqual([
    faces,
  ]);
  expect(Object.values(app.tallies.lifetime).map(sumOf)).toEqual([1, 3, 1]);
});
