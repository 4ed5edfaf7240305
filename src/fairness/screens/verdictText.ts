import type { DieType } from '../../dice/dieType';
import { sumOf } from '../../dice/sum';
import { counted } from '../../ui/words/counted';
import { type Band, STRAY_ODDS, isOutside } from '../band';
import { FALSE_ALARM_ODDS, type Verdict, rollsNeeded } from '../verdict';

/** A headline, and a sentence that says no more than the chart beneath it shows. */
export function describeVerdict(
  verdict: Verdict,
  type: DieType,
  counts: readonly number[],
  band: Band,
): string[] {
  const rolls = counted(sumOf(counts), 'roll');
  const strays = counts.filter((count) => isOutside(count, band));
  const outside =
    strays.length === 1
      ? `the ${counts.indexOf(strays[0]!) + 1} came up ${counted(strays[0]!, 'time')}, outside the band`
      : `${strays.length} faces are outside the band`;
  const uneven =
    strays.length > 0 ? outside : 'every face is in the band, but many are near its edges';
  return {
    unrolled: ['Not rolled yet', `Each ${type} that you roll on the table is counted here.`],
    early: [
      'Too early to tell',
      `${rolls} so far. Streaks and gaps are normal, and a verdict needs ${rollsNeeded(counts.length)}.`,
    ],
    fair: ['Looks fair', `In ${rolls}, every face is inside the band.`],
    strays: [
      'Worth watching',
      `In ${rolls}, ${outside}. A fair die shows that at about 1 look in ${STRAY_ODDS}, so more rolls will tell.`,
    ],
    uneven: [
      'Unusually uneven',
      `In ${rolls}, ${uneven}. Fewer than 1 player in ${FALSE_ALARM_ODDS.toLocaleString()} ever sees counts this uneven with fair dice.`,
    ],
  }[verdict];
}
