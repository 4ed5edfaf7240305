import { useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { colors, textVariants } from '../../ui/theme';
import { type Bin, roundStep } from '../bins';
import { formatNumber } from './words';

interface Props {
  bins: readonly Bin[];
  mean: number;
  /** The bars from this reading up are lit. */
  least: number;
  onPick: (least: number) => void;
  /** The readings of the last roll. */
  last: readonly number[];
  /** How many results the bins' counts are out of. With none, the counts are not drawn. */
  rolled: number;
}

const HEIGHT = 176;

/** Above the tallest bar, for the last roll's mark. */
const HEADROOM = 22;

/** Of each column, the share that its bar fills. */
const BAR_WIDTH = 0.78;

/** What a character of an axis label needs, and the gap between labels. */
const LABEL_ROOM = { character: 7.5, gap: 9 };

/** A bar for each reading's chance. A touch picks a reading, and a drag moves along them. */
export function OddsChart({ bins, mean, least, onPick, last, rolled }: Props) {
  const [width, setWidth] = useState(0);
  const { from } = bins[0]!;
  const { to } = bins.at(-1)!;
  const column = width / bins.length;
  const perBin = bins[0]!.to - from + 1;
  const shareOf = ({ count }: Bin) => (rolled > 0 ? count / rolled : 0);
  const peakOf = (bin: Bin) => Math.max(bin.chance, shareOf(bin));
  const top = Math.max(...bins.map(peakOf));
  const x = (reading: number) => ((reading - from + 0.5) / perBin) * column;
  const y = (chance: number) => HEIGHT - (chance / top) * (HEIGHT - HEADROOM);

  const pathOf = (draw: (bin: Bin, centre: number) => string | false) =>
    bins.map((bin, index) => draw(bin, (index + 0.5) * column) || '').join('');
  const bar = column * BAR_WIDTH;
  const bars = (lit: boolean) =>
    pathOf(
      (bin, centre) =>
        bin.chance > 0 &&
        bin.to >= least === lit &&
        `M${centre - bar / 2} ${HEIGHT}V${Math.min(HEIGHT - 1, y(bin.chance))}h${bar}V${HEIGHT}z`,
    );
  const dots = pathOf(
    (bin, centre) => rolled > 0 && bin.chance > 0 && `M${centre} ${y(shareOf(bin))}h0.01`,
  );
  const marks = pathOf(
    (bin, centre) =>
      last.some((reading) => reading >= bin.from && reading <= bin.to) &&
      `M${centre} ${y(peakOf(bin)) - 8}l-6 -10h12z`,
  );

  const longest = Math.max(formatNumber(from).length, formatNumber(to).length);
  const labelRoom = longest * LABEL_ROOM.character + LABEL_ROOM.gap;
  const step = roundStep(to - from + 1, Math.max(1, width / labelRoom));
  const labels: number[] = [];
  for (let at = Math.ceil(from / step) * step; at <= to && width > 0; at += step) labels.push(at);
  const keptInside = (centre: number) => {
    const margin = (labelRoom - LABEL_ROOM.gap) / 2 - 12;
    return Math.max(margin, Math.min(width - margin, centre));
  };

  function pick({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor(nativeEvent.locationX / column);
    const bin = bins[Math.max(0, Math.min(bins.length - 1, index))];
    if (bin) onPick(bin.from);
  }

  return (
    <View
      testID="odds-chart"
      accessible
      role="img"
      aria-label={`The chance of each result from ${formatNumber(from)} to ${formatNumber(to)}`}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pick}
      onResponderMove={pick}
      style={styles.chart}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path d={bars(false)} fill={colors.outline} />
        <Path d={bars(true)} fill={colors.accent} />
        <Path d={`M${x(mean)} 0V${HEIGHT}`} stroke={colors.text} strokeDasharray="3 4" />
        <Path d={dots} stroke={colors.table} strokeWidth={12} strokeLinecap="round" />
        <Path d={dots} stroke={colors.tonight} strokeWidth={9} strokeLinecap="round" />
        <Path d={marks} fill={colors.text} />
      </Svg>
      <View style={styles.axis}>
        {labels.map((reading) => (
          <Text
            key={reading}
            variant="tag"
            color="muted"
            maxScale={1}
            centered
            style={[
              styles.label,
              { left: keptInside(x(reading)) - labelRoom / 2, width: labelRoom },
            ]}
          >
            {formatNumber(reading)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    pointerEvents: 'box-only',
    userSelect: 'none',
    ...Platform.select<object>({ web: { touchAction: 'pan-y' } }),
  },
  axis: { height: textVariants.tag.line + 4, borderTopWidth: 1, borderColor: colors.outline },
  label: { position: 'absolute', top: 3 },
});
