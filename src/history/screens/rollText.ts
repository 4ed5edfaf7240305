import { formatNotation } from '../../dice/notation/format';
import { type Roll, formulaOf } from '../../dice/roll';
import { describeRoll } from '../../ui/words/roll';

export function notationOf(roll: Roll): string {
  return formatNotation(formulaOf(roll));
}

/** One line a roll. Shared text outlives the day, so it always carries the date. */
export function shareText(rolls: readonly Roll[]): string {
  const format = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });
  return rolls
    .map((roll) =>
      [format.format(new Date(roll.createdAt)), roll.name, notationOf(roll), describeRoll(roll)]
        .filter(Boolean)
        .join(' · '),
    )
    .join('\n');
}
