import fc from 'fast-check';
import { formatNotation } from '../../dice/notation/format';
import { parseNotation } from '../../dice/notation/parse';
import { anyNotation, formulaFrom } from '../../dice/testing/formulas';
import { cleanName, isTooLong } from '../names';
import { STARTERS, setsOf } from '../starters';
import { readBag, writeBag } from './bagText';
import { planImport } from './importPlan';

const plainly = ({ name, formula }) => [name, formatNotation(formula)];

function read(text) {
  const { title, lines } = readBag(text);
  return [
    title,
    ...lines.map(({ set, error, number }) => (set ? plainly(set) : [number, error.kind])),
  ];
}

const SETS = [
  ['Long sword', '1d8+3'],
  ['Fireball', '8d6[fire]'],
];

test('a bag is written one set a line, under its name', () => {
  const sets = [...SETS, [undefined, '2d6'], ['- "Odd"', '1d4']];
  expect(
    writeBag(
      'Thorin',
      sets.map(([name, text]) => ({ name, formula: formulaFrom(text) })),
    ),
  ).toBe('# Thorin\nLong sword: 1d8+3\nFireball: 8d6[fire]\n2d6\n"- ""Odd""": 1d4');
});

test.each([
  'Long sword: 1d8+3\nFireball: 8d6 fire',
  '\uFEFFLong sword: 1d8+3\r\n\r\n\r\nFireball: 8d6 fire\r\n',
  '  Long\u00A0 sword :1D8 + 3 \rFireball：８d６ fire damage.',
  '- Long sword: 1d8+3\n* Fireball: 8d6 fire',
  '-Long sword: 1d8+3\n•Fireball: 8d6 fire',
  '•\tLong sword: 1d8+3\n\uF0B7\tFireball: 8d6 fire',
  '1. Long sword: 1d8+3\n2) Fireball: 8d6 fire',
  '> - [ ] **Long sword:** `1d8+3`\n---\n**Fireball**: 8d6 fire',
  '```\nLong sword = 1d8+3\nFireball – 8d6 fire\n```',
  'Long sword - 1d8+3\nFireball (8d6 fire)',
  'Long sword 1d8+3\nFireball 28 (8d6) fire damage',
  'Long sword\t1d8+3\r\nFireball\t8d6 fire\r\n',
  'Name\tDice\nLong sword\t1d8+3\t\n\t\n\tFireball:\t8d6 fire',
  '"Long\r\nsword"\t1d8+3\r\nFireball,"8d6 fire"',
  '1d8+3\tLong sword\n8d6 fire\tFireball',
  'Name,Roll\nLong sword,1d8+3\n"Fireball";"8d6 fire"',
  '| Name | Roll |\n|:--|---|\n| Long sword | 1d8+3 |\n| Fireball | 8d6 fire |',
])('%j reads like clean text', (text) => {
  expect(read(text)).toEqual([undefined, ...SETS]);
  expect(read(`Thorin\n${text}`)).toEqual(['Thorin', ...SETS]);
});

test.each([
  ['## Thorin', 'Thorin'],
  ['**Thorin**\n======', 'Thorin'],
  ['My 2d6 rolls:', 'My 2d6 rolls'],
  ['Character: Thorin\n', 'Character: Thorin'],
  ['d20 fantasy', 'd20 fantasy'],
  ['Thorin (level 5)', 'Thorin (level 5)'],
])('%j is a title', (first, title) => {
  expect(read(`${first}\nLong sword: 1d8+3`)).toEqual([title, SETS[0]]);
});

test.each([
  ['2 d6', undefined, '2d6'],
  ['8d6 fire', undefined, '8d6[fire]'],
  ['/r d20 adv', undefined, '2d20kh1'],
  ['5 - 1d4', undefined, '5-1d4'],
  ['-1d4', undefined, '-1d4'],
  ['- 1d4', undefined, '1d4'],
  ['Bane -1d4', 'Bane', '-1d4'],
  ['Heal 2 + 1d8', 'Heal', '2+1d8'],
  ['Attack 2 - 1d8', 'Attack 2', '1d8'],
  ['Scores 6x 4d6dl1', 'Scores', '6x 4d6dl1'],
  ['Spell: Fire: 1d6[a: b]', 'Spell: Fire', '1d6[a: b]'],
  ['Trait d8: 1d8!', 'Trait d8', '1d8!'],
  ['Trait d8 = 1d8!', 'Trait d8', '1d8!'],
  ['<b>=SUM(A1)</b>: d4', '<b>=SUM(A1)</b>', '1d4'],
])('%j is a set', (line, ...set) => {
  expect(read(`${line}\nLong sword: 1d8+3`)).toEqual([undefined, set, SETS[0]]);
});

test('each line that cannot be read is named with its cause, and the rest are taken', () => {
  const lines = [
    'Broken: banana',
    'Smite: 1d8 + MOD',
    '',
    'Long sword: 1d8+3',
    'Horde 40d6',
    `${'x'.repeat(41)}: 1d6`,
    'Bow\t1d8\t150 ft',
    'Spells',
    'x'.repeat(1001),
    'Trait d8: soon',
  ];
  expect(read(lines.join('\n'))).toEqual([
    undefined,
    [1, 'not-notation'],
    [2, 'placeholder'],
    SETS[0],
    [5, 'too-many'],
    [6, 'long-name'],
    [7, 'many-columns'],
    [8, 'not-notation'],
    [9, 'long-line'],
    [10, 'not-notation'],
  ]);
});

test('text past the limits is refused whole', () => {
  expect(readBag('d6\n\n'.repeat(200)).lines).toHaveLength(200);
  expect([readBag('d6\n'.repeat(201)), readBag(' '.repeat(50_001))]).toEqual([
    undefined,
    undefined,
  ]);
});

test.each(STARTERS)('the $name starter is read back as it was', (starter) => {
  expect(read(writeBag(starter.name, setsOf(starter)))).toEqual([
    starter.name,
    ...Object.entries(starter.sets),
  ]);
});

test('export then import gives the same bag, whatever the names contain', () => {
  const pieces = [
    ...`"':：#*-•|[](),;=>\`\\ \t\n1x`,
    '**',
    '1. ',
    '2d6',
    'Name',
    'Dice',
    '👨‍👩‍👧',
    '---',
  ];
  const name = fc
    .oneof(
      fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 }),
      fc.string({ unit: 'binary', maxLength: 40 }),
    )
    .map(cleanName)
    .filter((each) => !isTooLong(each));
  const formula = fc
    .oneof(
      anyNotation,
      name.map((label) => `-1d6[${label}]`),
    )
    .map((text) => parseNotation(text).formula)
    .filter(Boolean);
  fc.assert(
    fc.property(name, fc.array(fc.record({ name, formula }), { maxLength: 3 }), (title, sets) => {
      expect(read(writeBag(title, sets))).toEqual([title, ...sets.map(plainly)]);
    }),
    { seed: 14, numRuns: 2000 },
  );
});

describe('importing into a bag', () => {
  const set = (name, notation) => ({ name, notation, formula: formulaFrom(notation) });
  const inBag = [set('Axe', '1d12'), set('Bow', '1d8')].map((each) => ({ ...each, id: each.name }));
  const pasted = [set('Axe', '2d6'), set('Axe', '1d12'), set('Bow', '1d6'), set('Bow', '1d4')];
  const fates = (...plan) => planImport(...plan).map(({ fate, id }) => id ?? fate);

  test('replaces a set only when asked, and then once', () => {
    expect(fates(pasted, inBag, false)).toEqual(['new', 'present', 'namesake', 'new']);
    expect(fates(pasted, inBag, true)).toEqual(['new', 'present', 'Bow', 'new']);
  });

  test('takes sets while there is room', () => {
    const full = [...inBag, ...Array(47).fill(set('Other', '1d2'))];
    expect(fates(pasted, full, true)).toEqual(['new', 'present', 'Bow', 'no-room']);
  });
});
