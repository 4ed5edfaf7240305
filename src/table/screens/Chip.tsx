import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, radius, space } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface Props extends TouchableProps {
  label: string;
  note?: string;
  accented?: boolean;
}

/** A slim pill inside a target of full height. */
export function Chip({ label, note, accented, ...props }: Props) {
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, accented && styles.accented]}>
        <Text variant="label" color={accented ? 'accent' : 'text'} maxScale={1.4} numberOfLines={1}>
          {label}
          {note !== undefined && (
            <Text variant="caption" color="muted" maxScale={1.4}>
              {` ${note}`}
            </Text>
          )}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingHorizontal: 3, borderRadius: radius.control },
  pill: {
    minHeight: 34,
    maxWidth: 220,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 17,
  },
  accented: { borderColor: colors.accent },
});
