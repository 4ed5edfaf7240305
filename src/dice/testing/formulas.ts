import fc from 'fast-check';
import { parseNotation } from '../notation/parse';
import { outcomeOf } from '../roll';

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

const joined = (...parts) => fc.tuple(...parts).map((texts) => texts.join(''));
const maybe = (text) => fc.oneof(fc.constant(''), text);
const oneOf = fc.constantFrom;
const upTo = (max) => fc.integer({ min: 1, max });
const comparison = joined(oneOf('=', '<', '>', '<=', '>=', '<>'), upTo(8));

const selection = joined(
  maybe(joined(oneOf('k', 'kh', 'kl'), upTo(2))),
  maybe(maybe(joined(oneOf('d', 'dh', 'dl'), upTo(2)))),
  maybe(joined(comparison, maybe(joined(oneOf('f'), comparison)))),
);

const dice = joined(
  upTo(4),
  oneOf('d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd20', 'd100', 'd3', 'd7', 'd37', 'dF'),
  maybe(joined(oneOf('!', '!!'), maybe(comparison))),
  maybe(joined(oneOf('r', 'ro'), maybe(comparison))),
  selection,
);

function sum(depth) {
  const braces = () =>
    joined(
      fc
        .array(sum(depth - 1), { minLength: 1, maxLength: 3 })
        .map((sums) => `{${sums.join(', ')}}`),
      selection,
    );
  const term = depth > 0 ? fc.oneof(dice, dice, braces()) : dice;
  const more = fc.array(joined(oneOf('+', '-'), fc.oneof(term, upTo(9))), { maxLength: 2 });
  return joined(
    term,
    more.map((terms) => terms.join('')),
  );
}

/** Notation that this app and the reference library both read. */
export const anyNotation = fc
  .noBias(sum(1))
  .filter((text) => parseNotation(text).formula !== undefined);
