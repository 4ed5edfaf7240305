import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** The most options on one line. */
  columns?: number;
}

/** A few options side by side, of which one is chosen. */
export function Choice<T extends string>({ label, options, value, onChange, columns }: Props<T>) {
  const flexBasis = `${100 / ((columns ?? options.length) + 0.5)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            pressedColor={chosen ? 'accentPressed' : 'pressed'}
            onPress={() => onChange(option.value)}
            style={[styles.option, { flexBasis }, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? 'onAccent' : 'text'} maxScale={1.5}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.accent },
});
