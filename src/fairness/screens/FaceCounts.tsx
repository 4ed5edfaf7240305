import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { type Band, isOutside } from '../band';

/** Each face over the number of times that it came up. */
export function FaceCounts({ counts, band }: { counts: readonly number[]; band: Band }) {
  const columns = [5, 6, 4].find((each) => counts.length % each === 0) ?? counts.length;
  return (
    <View role="list" aria-label="Times that each face came up" style={styles.grid}>
      {counts.map((count, index) => {
        const side = isOutside(count, band) && (count < band.low ? 'low' : 'high');
        return (
          <View
            key={index}
            testID="face-count"
            accessible
            role="listitem"
            style={[styles.cell, { width: `${99.9 / columns}%` }]}
          >
            <Text variant="heading" color="accent" maxScale={1.3}>
              {index + 1}
            </Text>
            <Text variant="caption" color={side ? 'danger' : 'text'} maxScale={1.3} centered>
              {`${count.toLocaleString()}×${side ? ` ${side}` : ''}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
