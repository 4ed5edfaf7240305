import { View } from 'react-native';
import type { DieType } from '../../dice/dieType';
import { Text } from '../../ui/Text';
import { FALSE_ALARM_ODDS, countRolls, rollsNeeded, verdictOf } from '../verdict';
import { Histogram } from './Histogram';

/** A verdict in plain words over the counts that it rests on. */
export function Findings({ type, counts }: { type: DieType; counts: readonly number[] }) {
  const verdict = verdictOf(counts);
  const rolled = countRolls(counts);
  const rolls = `${rolled.toLocaleString()} ${rolled === 1 ? 'roll' : 'rolls'}`;
  const [headline, explanation] = {
    unrolled: ['Not rolled yet', `Each ${type} that you roll on the table is counted here.`],
    early: [
      'Too early to tell',
      `${rolls} so far. Streaks and gaps are normal, and a verdict needs ${rollsNeeded(counts.length)}.`,
    ],
    fair: ['Looks fair', `In ${rolls}, the faces differ no more than chance explains.`],
    uneven: [
      'Unusually uneven',
      `In ${rolls}, the faces differ more than chance explains. Fewer than 1 player in ${FALSE_ALARM_ODDS.toLocaleString()} ever sees this with fair dice.`,
    ],
  }[verdict];
  return (
    <>
      <View>
        <Text variant="label" color={verdict === 'uneven' ? 'danger' : 'accent'}>
          {headline}
        </Text>
        <Text>{explanation}</Text>
      </View>
      {rolled > 0 && <Histogram counts={counts} />}
    </>
  );
}
