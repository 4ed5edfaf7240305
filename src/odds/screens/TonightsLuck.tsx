import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Odds } from '../../dice/odds/odds';
import { sumOf } from '../../dice/sum';
import { toaster } from '../../platform/toaster';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import { counted } from '../../ui/words/counted';
import { formatTime } from '../../ui/words/time';
import { type Bin, binsOf } from '../bins';
import { LuckStore, type Run } from '../luck';
import { formatNumber } from './words';

const MOST_ROWS = 20;

const nameOf = ({ from, to }: Bin) =>
  from === to ? formatNumber(from) : `${formatNumber(from)} to ${formatNumber(to)}`;

/** How often each result has come up in this game, against how often it was expected to. */
export function TonightsLuck({ odds, run }: { odds: Odds; run: Run }) {
  const luck = useStore(LuckStore);
  const { ask, dialog } = useConfirmation();
  const rolled = sumOf(Object.values(run.counts));
  const rows = useMemo(
    () => binsOf(odds, MOST_ROWS, run.counts).filter(({ chance }) => chance > 0),
    [odds, run],
  );
  if (rolled < 2) return null;
  const top = Math.max(...rows.map(({ count, chance }) => Math.max(count, chance * rolled)));
  const sum = sumOf(Object.entries(run.counts).map(([reading, count]) => Number(reading) * count));
  const name = { flex: Math.max(...rows.map((row) => nameOf(row).length)) / 3 };

  const askToReset = () =>
    ask({
      title: 'Start a new game?',
      message: 'Tonight’s counts start again for every roll. History and your sets stay.',
      action: 'Start',
      onConfirm: () => luck.startNewGame() || toaster.show("Couldn't reset the counts", 'error'),
    });

  return (
    <View testID="luck">
      <Heading>Tonight’s luck</Heading>
      <View style={styles.section}>
        <Text color="muted">
          {`${counted(rolled, 'roll')} since ${formatTime(run.since, new Date())}, with a mean of ${formatNumber(sum / rolled)}`}
        </Text>
        {rows.map((row) => (
          <View key={row.from} testID="luck-row" accessible style={styles.row}>
            <Text variant="label" maxScale={1} style={[styles.right, name]}>
              {nameOf(row)}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * row.count) / top}%` }]} />
              <View style={[styles.tick, { left: `${(100 * row.chance * rolled) / top}%` }]} />
            </View>
            <Text variant="caption" color="muted" maxScale={1.3} style={styles.counts}>
              <Text variant="label" maxScale={1.3}>{`${formatNumber(row.count)}×`}</Text>
              {` expected ${formatNumber(row.chance * rolled)}`}
            </Text>
          </View>
        ))}
        <Button label="Start a new game" onPress={askToReset} style={styles.button} />
      </View>
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, paddingHorizontal: space.l },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  right: { minWidth: 24, textAlign: 'right' },
  track: { flex: 5, height: 14 },
  bar: { height: '100%', borderRadius: 2, backgroundColor: colors.tonight },
  tick: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 4,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.table,
    backgroundColor: colors.text,
  },
  counts: { width: 124 },
  button: { marginTop: space.s },
});
