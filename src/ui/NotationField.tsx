import type { ComponentProps } from 'react';
import { parseNotation } from '../dice/notation/parse';
import { Field } from './Field';
import { describeFormula } from './words/formula';
import { describeNotationError } from './words/notationError';

interface Props extends ComponentProps<typeof Field> {
  value: string;
  /** Until then a fault is only a hint, since notation is faulty while it is half typed. */
  wasSubmitted: boolean;
}

/** A field for notation, which says in words what it understood. */
export function NotationField({ wasSubmitted, ...props }: Props) {
  const { formula, error } = parseNotation(props.value);
  const words = formula ? describeFormula(formula) : describeNotationError(error);
  return (
    <Field
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      submitBehavior="submit"
      hint={props.value === '' ? 'Like 2d6+3, d20 adv, 8d6 fire or d37' : words}
      error={error && wasSubmitted ? words : undefined}
      {...props}
    />
  );
}
