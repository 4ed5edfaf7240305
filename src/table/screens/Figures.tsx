import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readingOf } from '../../dice/readings';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { type TextVariant, radius, space, textVariants } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useJustChanged } from '../../ui/useJustChanged';
import { formatReading, labelReading } from '../../ui/words/reading';
import { TableStore } from '../table';

/** A new total is lit for this long, so that it is seen to arrive even if it equals the last. */
const ARRIVAL_MS = 350;

/** What a label adds to the height of its number, whose line has room to spare at the top. */
export const LABEL_ROOM = 10;

/** The width of the widest digit, as a share of the font's size. */
const DIGIT_WIDTH = 0.6;

/** The last total, and beside it the reading or the set's name. They dim once the table is edited. */
export const Figures = observer(({ size, onPress }: { size: TextVariant; onPress: () => void }) => {
  const table = useStore(TableStore);
  const [width, setWidth] = useState(Infinity);
  const roll = table.lastRoll;
  const isNew = useJustChanged(roll?.id, ARRIVAL_MS);
  const current = table.status === 'settled';
  const reading = roll && !table.hasStaleReading ? readingOf(roll) : undefined;
  const text = reading ? formatReading(reading) : '';
  const isList = reading !== undefined && reading.values.length > 1;

  // Both numbers shrink alike where they would not fit. A list takes two smaller lines.
  const { size: largest, line } = textVariants[size];
  const gap = reading && !isList ? largest * 0.4 : space.m;
  const digits = String(roll?.total).length + (isList ? 6 : text.length);
  const fontSize = Math.min(largest, (width - gap) / (DIGIT_WIDTH * digits));
  const fitted = reading && { fontSize, lineHeight: line };
  const listed = {
    fontSize: Math.min(line / 2.6, Math.max(13, (14 * fontSize) / text.length)),
    lineHeight: line / 2.4,
    height: line,
    paddingTop: line / 10,
  };

  const figures = roll && !table.rolling && (
    <View style={[styles.figures, { gap }]}>
      <View>
        {reading && <Label text="Total" />}
        <Text
          testID="total"
          variant={size}
          maxScale={reading && 1}
          color={!current ? 'muted' : isNew ? 'accent' : 'text'}
          style={fitted}
        >
          {roll.total}
        </Text>
      </View>
      {reading ? (
        <View style={styles.fill}>
          <Label text={labelReading(reading)} />
          <Text
            testID="reading"
            variant={size}
            maxScale={1}
            numberOfLines={isList ? 2 : 1}
            color={current ? 'accent' : 'muted'}
            style={isList ? listed : fitted}
          >
            {text}
          </Text>
        </View>
      ) : (
        <Text variant="label" color="muted" maxScale={1} numberOfLines={2} style={styles.fill}>
          {roll.name}
        </Text>
      )}
    </View>
  );
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {figures && table.dice.length > 0 ? (
        <Touchable
          aria-label={`Total ${roll.total} ${reading ? `${labelReading(reading)} ${text}` : (roll.name ?? '')}. Choose a reading`}
          onPress={onPress}
          style={styles.button}
        >
          {figures}
        </Touchable>
      ) : (
        figures
      )}
    </View>
  );
});

function Label({ text }: { text: string }) {
  return (
    <Text variant="tag" color="muted" maxScale={1} numberOfLines={1} style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { borderRadius: radius.control },
  figures: { flexDirection: 'row', alignItems: 'center' },
  label: { marginBottom: LABEL_ROOM - textVariants.tag.line },
});
