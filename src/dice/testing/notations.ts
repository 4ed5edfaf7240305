import fc, { type Arbitrary } from 'fast-check';
import { parseNotation } from '../notation/parse';

type Part = Arbitrary<string | number>;

const joined = (...parts: Part[]) => fc.tuple(...parts).map((texts) => texts.join(''));
const maybe = (text: Part) => fc.oneof(fc.constant(''), text);
export const oneOf = fc.constantFrom;
export const upTo = (max: number) => fc.integer({ min: 1, max });

/** Legal notation with every kind of rule. Rules compare with a `target`, and keep or drop `chosen` dice. */
export function notationsOf(count: Part, die: Part, target: Part, chosen: Part): Arbitrary<string> {
  const comparison = joined(oneOf('=', '<', '>', '<=', '>=', '<>'), target);

  const selection = joined(
    maybe(joined(oneOf('k', 'kh', 'kl'), chosen)),
    maybe(maybe(joined(oneOf('d', 'dh', 'dl'), chosen))),
    maybe(joined(comparison, maybe(joined(oneOf('f'), comparison)))),
  );

  const dice = joined(
    count,
    die,
    maybe(joined(oneOf('!', '!!'), maybe(comparison))),
    maybe(joined(oneOf('r', 'ro'), maybe(comparison))),
    selection,
  );

  function sum(depth: number): Arbitrary<string> {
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

  return fc.noBias(sum(1)).filter((text) => parseNotation(text).formula !== undefined);
}
