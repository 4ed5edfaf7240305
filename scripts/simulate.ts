import { randomFillSync } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import type { Formula } from '../src/dice/formula';
import { parseNotation } from '../src/dice/notation/parse';
import { oddsOf } from '../src/dice/odds/odds';
import type { RandomSource } from '../src/throw/random';
import { seededRandom } from '../src/throw/testing/seededRandom';
import { describeNotationError } from '../src/ui/words/notationError';
import { createUnseenRoller } from './rollUnseen';

const USAGE = 'Usage: npm run -s simulate -- "2d20kh1+5" [--rolls 200] [--seed 7] [--odds]';

function wholeNumber(option: string, text: string, least: number): number {
  const value = Number(text);
  if (/^\s*\d+\s*$/.test(text) && Number.isSafeInteger(value) && value >= least) return value;
  throw new Error(
    `--${option} takes a whole number from ${least} to ${Number.MAX_SAFE_INTEGER}, not “${text}”`,
  );
}

function* rollLines(formula: Formula, rolls: number, random: RandomSource) {
  const roll = createUnseenRoller(formula, random);
  for (let count = 0; count < rolls; count++) yield `${JSON.stringify(roll())}\n`;
}

function oddsLine(formula: Formula): string {
  const odds = oddsOf(formula);
  if (!odds) throw new Error('This roll can fall in too many ways to work out its exact odds.');
  const pairs = odds.chances.flatMap((chance, index) =>
    chance > 0 ? [[odds.lowest + index, chance]] : [],
  );
  return `${JSON.stringify({ odds: pairs })}\n`;
}

async function simulate(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      rolls: { type: 'string' },
      seed: { type: 'string' },
      odds: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new Error(USAGE);
  const notation = parseNotation(positionals.join(' '));
  if (notation.error) throw new Error(describeNotationError(notation.error));
  if (values.odds && (values.rolls ?? values.seed) !== undefined)
    throw new Error('--odds rolls no dice, so it takes neither --rolls nor --seed');
  if (values.odds) return pipeline([oddsLine(notation.formula)], process.stdout);
  const rolls = wholeNumber('rolls', values.rolls ?? '1', 1);
  const random: RandomSource =
    values.seed === undefined ? randomFillSync : seededRandom(wholeNumber('seed', values.seed, 0));
  await pipeline(rollLines(notation.formula, rolls, random), process.stdout);
}

simulate().catch((error: NodeJS.ErrnoException) => {
  // A reader such as `head` has seen enough.
  if (error.code === 'EPIPE') return;
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
