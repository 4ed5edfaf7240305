import { DIE_TYPES, MAX_BODIES } from '../../dice/dieType';
import { MAX_NOTATION_LENGTH, type NotationError } from '../../dice/notation';

const EXAMPLE = 'Write dice like 2d6+1d20';

export function describeNotationError(error: NotationError): string {
  switch (error.kind) {
    case 'too-long':
      return `Notation can be at most ${MAX_NOTATION_LENGTH} characters long`;
    case 'empty':
      return `There are no dice here. ${EXAMPLE}`;
    case 'subtraction':
      return 'Nothing can be subtracted: the total is the plain sum';
    case 'missing-term':
      return `A die is missing beside a plus or comma. ${EXAMPLE}`;
    case 'modifier':
      return `+${error.text} is a modifier, and the total is the plain sum of the dice`;
    case 'not-notation':
      return `“${error.text}” is not dice notation. ${EXAMPLE}`;
    case 'unknown-die':
      return `There is no ${error.text}. The dice are ${DIE_TYPES.join(', ')}`;
    case 'no-dice':
      return `“${error.text}” has no dice in it`;
    case 'too-many':
      return `Too many dice: the table holds ${MAX_BODIES}${error.withD100 ? ', and a d100 counts as 2' : ''}`;
  }
}
