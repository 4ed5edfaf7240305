import { inTwoLines, shortened } from './characters';

test.each([
  ['Fireball', ['Fireball']],
  ['Greatsword attack', ['Greatsword ', 'attack']],
  ['Greatsword attack with advantage', ['Greatsword attack with ', 'advantage']],
  ['Greatsword attack with disadvantage', ['Greatsword attack with ', 'disadvantage']],
  ['2d6[cold]+3d8+4', ['2d6[cold]+', '3d8+4']],
  [`${'🇵🇹'.repeat(29)}🇪🇸`, ['🇵🇹'.repeat(18), `${'🇵🇹'.repeat(11)}🇪🇸`]],
])('%s keeps its end in two lines', (text, lines) => {
  expect(inTwoLines(text, 12)).toEqual(lines);
});

test('text is never cut inside a character', () => {
  expect(shortened('👨‍👩‍👧'.repeat(4), 3)).toBe('👨‍👩‍👧👨‍👩‍👧…');
});
