import { DIE_COLORS } from '../../dice/dieColor';
import { MAX_BODIES } from '../../dice/dieType';
import { LIMITS, type NotationError } from '../../dice/notation/errors';
import { MAX_SIDES } from '../../dice/sides';

const EXAMPLE = 'Write dice like 2d6+3';

export function describeNotationError(error: NotationError): string {
  switch (error.kind) {
    case 'too-long':
      return `Notation can be at most ${LIMITS.length} characters long`;
    case 'empty':
      return `There are no dice here. ${EXAMPLE}`;
    case 'missing-term':
      return 'Dice or a number are missing beside a sign, comma or bracket';
    case 'too-deep':
      return `Brackets can be at most ${LIMITS.depth} deep, and braces cannot hold braces`;
    case 'too-many-groups':
      return `A roll can have at most ${DIE_COLORS.length} labels on its dice`;
    case 'long-label':
      return `A label can be at most ${LIMITS.labelLength} characters long`;
    case 'large-number':
      return `A number can be at most ${LIMITS.number.toLocaleString()}`;
    case 'not-notation':
      return `“${error.text}” is not dice notation. ${EXAMPLE}`;
    case 'placeholder':
      return `“${error.text}” looks like a placeholder. Put your own number there`;
    case 'arithmetic':
      return `“${error.text}” is unsupported arithmetic. Whole numbers and dice can only be added or subtracted`;
    case 'missing-sign':
      return `A plus or minus is missing before “${error.text}”`;
    case 'unclosed':
      return `A closing ${error.text} is missing`;
    case 'unknown-rule':
      return `“${error.text}” is not a rule here. If it is a label, write [${error.text}]`;
    case 'repeated-rule':
      return `“${error.text}” is a second rule of its kind on the same dice`;
    case 'misplaced-rule':
      return `“${error.text}” does not fit what comes before it`;
    case 'unknown-die':
      return `There is no ${error.text}. A die has 2 to ${MAX_SIDES.toLocaleString()} sides`;
    case 'no-dice':
      return `“${error.text}” has no dice in it`;
    case 'bad-selection':
      return `“${error.text}” must keep at least one die, and no more than it rolls`;
    case 'endless':
      return `“${error.text}” would never end: every face is thrown again`;
    case 'too-slow':
      return `“${error.text}” would throw each die more than ${LIMITS.meanThrows} times on average`;
    case 'too-many':
      return `Too many dice: the table holds ${MAX_BODIES}${error.withPairs ? ', and a d100 counts as 2, a d1000 as 3' : ''}`;
  }
}
