import { StyleSheet, View } from 'react-native';
import { readingOf } from '../../dice/readings';
import type { Roll } from '../../dice/roll';
import { Text } from '../../ui/Text';
import { type TextVariant, space } from '../../ui/theme';
import { formatReading, labelReading } from '../../ui/words/reading';

interface Props {
  roll: Roll;
  size: TextVariant;
  align: 'center' | 'right';
}

/** A roll's total, and its reading if it has one. */
export function RollFigures({ roll, size, align }: Props) {
  const reading = readingOf(roll);
  const text = { textAlign: align };
  const label = (words: string) => (
    <Text variant="tag" color="muted" style={text}>
      {words}
    </Text>
  );
  return (
    <View style={[styles.figures, align === 'center' ? styles.centered : styles.atEnd]}>
      <View>
        {reading && label('Total')}
        <Text testID="history-total" variant={size} style={text}>
          {roll.total}
        </Text>
      </View>
      {reading && (
        <View style={styles.reading}>
          {label(labelReading(reading))}
          <Text
            testID="history-reading"
            variant={reading.values.length > 1 ? 'heading' : size}
            color="accent"
            style={text}
          >
            {formatReading(reading)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
  centered: { justifyContent: 'center', columnGap: space.xl },
  atEnd: { justifyContent: 'flex-end', maxWidth: '45%' },
  reading: { flexShrink: 1 },
});
