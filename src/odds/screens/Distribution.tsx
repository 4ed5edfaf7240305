import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Odds, chanceOfAtLeast, meanOf } from '../../dice/odds/odds';
import { sumOf } from '../../dice/sum';
import { Announcement } from '../../ui/Announcement';
import { Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { space, textVariants } from '../../ui/theme';
import { binsOf } from '../bins';
import type { Counts } from '../luck';
import { OddsChart } from './OddsChart';
import { formatChance, formatNumber } from './words';

interface Props {
  odds: Odds;
  /** The readings of the last such roll. */
  last: readonly number[];
  counts: Counts | undefined;
}

const MOST_BARS = 100;

/** The chart, with the chance of the reading that is picked on it, the mean and the last roll. */
export function Distribution({ odds, last: readings, counts }: Props) {
  const { lowest, chances } = odds;
  const highest = lowest + chances.length - 1;
  const { last, bins, mean, beaten } = useMemo(() => {
    const possible = readings.filter((each) => odds.chances[each - odds.lowest]);
    const inView = Object.fromEntries(possible.map((each) => [each, 0]));
    return {
      last: possible.sort((a, b) => b - a),
      bins: binsOf(odds, MOST_BARS, { ...inView, ...counts }),
      mean: meanOf(odds),
      beaten:
        possible.length === 1
          ? sumOf(odds.chances.slice(0, possible[0]! - odds.lowest))
          : undefined,
    };
  }, [odds, readings, counts]);
  const [least, setLeast] = useState(last[0] ?? Math.round(mean + 1e-6));
  const rolled = sumOf(Object.values(counts ?? {}));
  // With fewer results than bars, their dots would tower over the chart and say nothing.
  const showsCounts = rolled >= bins.length;
  const question = `Chance of ${formatNumber(least)} or more`;
  const answer = formatChance(chanceOfAtLeast(odds, least), least <= lowest);

  return (
    <>
      <View style={styles.figure}>
        <Text variant="label" color="muted">
          {question}
        </Text>
        <Text
          testID="chance"
          variant={answer.length > 14 ? 'title' : 'total'}
          color="accent"
          maxScale={1}
          style={styles.answer}
        >
          {answer}
        </Text>
        <OddsChart
          {...{ bins, mean, least, last }}
          rolled={showsCounts ? rolled : 0}
          onPick={setLeast}
        />
        <Text variant="caption" color="muted" style={styles.note}>
          Touch a bar for its chance.
          {showsCounts && (
            <Text variant="caption" color="tonight">{` Dots are tonight’s rolls.`}</Text>
          )}
        </Text>
      </View>
      <Stepper
        title="Target"
        detail={`Exactly: ${formatChance(chances[least - lowest] ?? 0, chances.length === 1)}`}
        text={formatNumber(least)}
        onStep={(step) => setLeast(Math.max(lowest, Math.min(highest, least + step)))}
      />
      <Announcement text={`${question}: ${answer}`} />
      <Row
        testID="mean"
        title="Mean"
        detail="The dashed line"
        trailing={<Text variant="title">{formatNumber(mean, 2)}</Text>}
      />
      {last.length > 0 && (
        <Row
          testID="last-roll"
          title="Last roll ▼"
          detail={
            beaten === undefined
              ? last.map(formatNumber).join(', ')
              : beaten < 0.005
                ? 'About as low as it gets'
                : `Beats ${formatChance(beaten)} of rolls`
          }
          trailing={last.length === 1 && <Text variant="title">{formatNumber(last[0]!)}</Text>}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { paddingHorizontal: space.l, paddingTop: space.l },
  answer: { lineHeight: textVariants.total.line },
  note: { marginVertical: space.xs },
});
