import { StyleSheet, View } from 'react-native';
import { type Roll, combinedTotal } from '../../dice/roll';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatBreakdown } from '../../ui/words/breakdown';
import { formatReadings } from '../../ui/words/roll';
import { wrapBetweenDice } from '../../ui/wrapBetweenDice';
import { formatTime } from './rollText';
import { RollTitle } from './RollTitle';

interface Props {
  roll: Roll;
  today: number;
  onPress: () => void;
}

export function HistoryRow({ roll, today, onPress }: Props) {
  const notes = [
    formatTime(roll.createdAt, new Date(today)),
    roll.trigger === 'shake' && 'Shake',
    formatReadings(roll),
    roll.held && `${combinedTotal(roll)} with held`,
  ];
  return (
    <Touchable testID="history-row" onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <RollTitle roll={roll} />
        <Text>{wrapBetweenDice(formatBreakdown(roll.results))}</Text>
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
