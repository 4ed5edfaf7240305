import { recoveryCodeSchema } from './recoveryCode';

const CODE = '01AB-CDEF-GH1K-MN0Q-RSTV';

test.each([
  CODE,
  '01abcdefgh1kmn0qrstv',
  '  01AB CDEF\tGH1K  MN0Q RSTV\n',
  '01AB–CDEF—GH1K‑MN0Q−RSTV',
  '\u200B01AB-CDEF-GH1K-MN0Q-RSTV.',
  'oIAB-CDEF-GHlK-MNOQ-RSTV',
])('%j is the code', (typed) => {
  expect(recoveryCodeSchema.parse(typed)).toBe(CODE);
});

test.each(['', CODE.slice(1), `${CODE}A`, CODE.replace('A', '?')])('%j is refused', (typed) => {
  expect(() => recoveryCodeSchema.parse(typed)).toThrow('20 letters and digits');
});
