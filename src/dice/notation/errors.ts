export const LIMITS = {
  /** In characters. */
  length: 200,
  labelLength: 24,
  /** Of brackets and braces inside each other. */
  depth: 3,
  number: 1_000_000,
  /** The mean number of throws that explosions and re-rolls may take for one die. */
  meanThrows: 10,
};

export type NotationError =
  | {
      kind:
        | 'too-long'
        | 'empty'
        | 'missing-term'
        | 'too-deep'
        | 'too-many-groups'
        | 'long-label'
        | 'large-number';
    }
  /** `text` is the part that is at fault. */
  | {
      kind:
        | 'not-notation'
        | 'placeholder'
        | 'arithmetic'
        | 'missing-sign'
        | 'unclosed'
        | 'unknown-rule'
        | 'repeated-rule'
        | 'misplaced-rule'
        | 'unknown-die'
        | 'no-dice'
        | 'bad-selection'
        | 'endless'
        | 'too-slow';
      text: string;
    }
  | { kind: 'too-many'; withPairs: boolean };

/** Carries an error out of the parser's recursion. It never leaves `parseNotation`. */
export class Refusal {
  constructor(readonly error: NotationError) {}
}

export function refuse(error: NotationError): never {
  throw new Refusal(error);
}
