import { parseNotation } from '../notation/parse';
import { outcomeOf } from '../roll';
import { notationsOf, oneOf, upTo } from './notations';

export function formulaFrom(text) {
  const { formula, error } = parseNotation(text);
  if (error) throw new Error(`${text}: ${JSON.stringify(error)}`);
  return formula;
}

/** A roll in which each slot showed this face, or these faces in turn. */
export const rollOf = (text, faces, held = []) =>
  outcomeOf(
    formulaFrom(text),
    faces.map((each) => [each].flat()),
    held,
  );

/** Notation that this app and the reference library both read. */
export const anyNotation = notationsOf(
  upTo(4),
  oneOf('d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd20', 'd100', 'd3', 'd7', 'd37', 'dF'),
  upTo(8),
  upTo(2),
);
