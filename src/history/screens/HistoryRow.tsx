import { StyleSheet, View } from 'react-native';
import { type Roll, evaluationOf } from '../../dice/roll';
import { Entries } from '../../ui/Entries';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { entriesOf } from '../../ui/words/breakdown';
import { remarksOn } from '../../ui/words/roll';
import { formatTime } from '../../ui/words/time';
import { RollFigures } from './RollFigures';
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
    ...remarksOn(roll),
  ];
  return (
    <Touchable testID="history-row" onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <RollTitle roll={roll} />
        <Text>
          <Entries entries={entriesOf(evaluationOf(roll))} />
        </Text>
        <Text variant="caption" color="muted">
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <RollFigures roll={roll} size="figure" align="right" />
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
});
