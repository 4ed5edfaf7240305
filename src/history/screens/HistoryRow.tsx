import { StyleSheet, View } from 'react-native';
import { formatBreakdown } from '../../dice/breakdown';
import { formatReadings } from '../../dice/readings';
import { type Roll, combinedTotal } from '../../dice/roll';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatTime, titleOf } from './rollText';

export function HistoryRow({ roll, onPress }: { roll: Roll; onPress: () => void }) {
  const notes = [
    formatTime(roll.createdAt),
    roll.trigger === 'shake' && 'Shake',
    formatReadings(roll),
    roll.held && `${combinedTotal(roll)} with held`,
  ];
  return (
    <Touchable testID="history-row" onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <Text variant="label">{titleOf(roll)}</Text>
        <Text>{formatBreakdown(roll.results)}</Text>
        <Text variant="caption" color="muted">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text testID="history-total" variant="total" style={styles.total}>
        {roll.total}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  text: { flex: 1, gap: 2 },
  total: { fontSize: 32 },
});
