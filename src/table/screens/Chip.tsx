import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, radius, space } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { useTypography } from '../../ui/typography';
import { inTwoLines } from '../../ui/words/characters';

interface Props extends TouchableProps {
  label: string;
  /** A second line, shown if the label leaves one. */
  note?: string;
  accented?: boolean;
}

/** A line in characters, and in multiples of its height. Three such chips fit across a phone. */
const LINE_LENGTH = 12;
const LINE_WIDTH = 5.5;

/** A pill of up to two lines. A long label loses its middle, since names often differ at the end. */
export function Chip({ label, note, accented, ...props }: Props) {
  const [first, second] = inTwoLines(label, LINE_LENGTH);
  const below = second ?? note;
  const color = accented ? 'accent' : 'text';
  const line = { maxScale: 1.4, numberOfLines: 1 };
  const cut = { maxWidth: LINE_WIDTH * useTypography('chip', line.maxScale).lineHeight };
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      <View style={[styles.pill, !below && styles.oneLine, accented && styles.accented]}>
        <Text {...line} variant={below ? 'chip' : 'label'} color={color} style={!!below && cut}>
          {first}
        </Text>
        {below && (
          <Text {...line} variant="chip" color={second ? color : 'muted'} style={!second && cut}>
            {below}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 2, paddingHorizontal: 3, borderRadius: radius.control },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
  },
  oneLine: { paddingHorizontal: space.m },
  accented: { borderColor: colors.accent },
});
