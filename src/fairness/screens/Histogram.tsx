import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { type Band, isOutside } from '../band';

const HEIGHT = 140;

/** Of each face's column, the share that its bar fills. */
const BAR_WIDTH = 0.66;

/** A die with more faces than this has one label for each tenth of them. */
const MOST_LABELS = 12;

/** One bar a face, against the band in which a fair die's counts are expected. */
export function Histogram({ counts, band }: { counts: readonly number[]; band: Band }) {
  const { low, mean, high } = band;
  const sides = counts.length;
  const top = Math.max(high, ...counts) * 1.05;
  const y = (count: number) => HEIGHT * (1 - count / top);
  const bars = counts.map(
    (count, face) => `M${face + (1 - BAR_WIDTH) / 2} ${HEIGHT}V${y(count)}h${BAR_WIDTH}V${HEIGHT}z`,
  );
  const barsThatAre = (outside: boolean) =>
    bars.filter((_, face) => isOutside(counts[face]!, band) === outside).join('');
  const step = sides > MOST_LABELS ? sides / 10 : 1;
  const labels = Array.from({ length: sides / step }, (_, index) => (index + 1) * step);

  return (
    <View style={styles.figure}>
      <View accessible role="img" aria-label="A bar for each face, against the expected band">
        <Svg
          height={HEIGHT}
          width="100%"
          viewBox={`0 0 ${sides} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Rect y={y(high)} width={sides} height={y(low) - y(high)} fill={colors.felt} />
          <Path d={barsThatAre(false)} fill={colors.accent} />
          <Path d={barsThatAre(true)} fill={colors.danger} />
          <Rect
            y={y(high)}
            width={sides}
            height={y(low) - y(high)}
            fill={colors.felt}
            opacity={0.3}
          />
          <Rect y={y(mean) - 0.5} width={sides} height={1} fill={colors.text} />
        </Svg>
        <View style={styles.labels}>
          {labels.map((label) => (
            <Text
              key={label}
              variant="tag"
              color="muted"
              maxScale={1}
              style={[styles.label, step > 1 && styles.atEnd]}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
      <Text variant="caption" color="muted">
        {`The green band is where a fair face is expected: ${low.toLocaleString()} to ${high.toLocaleString()} times.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: space.s },
  labels: { flexDirection: 'row', paddingTop: 2, borderTopWidth: 1, borderColor: colors.outline },
  label: { flex: 1, textAlign: 'center' },
  atEnd: { textAlign: 'right' },
});
