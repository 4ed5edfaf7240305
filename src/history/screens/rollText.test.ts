import { formatTime } from '../../ui/words/time';
import { shareText } from './rollText';

const now = new Date(2027, 0, 6, 23, 50);
const at = (...parts) => new Date(...parts).toISOString();
const local = (iso, options) =>
  new Date(iso).toLocaleString(undefined, { hour: 'numeric', minute: '2-digit', ...options });

test.each([
  ['today', at(2027, 0, 6, 0, 5), {}],
  ['yesterday', at(2027, 0, 5, 23, 55), { day: 'numeric', month: 'short' }],
  ['last year', at(2026, 0, 6, 12), { day: 'numeric', month: 'short', year: 'numeric' }],
])('a time %s carries as much of its date as it needs', (_, time, options) => {
  expect(formatTime(time, now)).toBe(local(time, options));
});

test('a shared roll is one line with its name, total, faces and held dice', () => {
  const roll = {
    createdAt: now.toISOString(),
    name: 'Attack',
    total: 22,
    results: [7, 15].map((value) => ({ type: 'd20', value })),
    held: [{ type: 'd6', value: 4 }],
  };
  const lines = shareText([roll, roll]).split('\n');
  expect(lines).toHaveLength(2);
  expect(lines[0].replace(/^.*? · /, '')).toBe(
    'Attack · 2d20 · With held: 26. Total 22. d20: 7, 15. High 15 · Low 7. Held d6: 4',
  );
});
