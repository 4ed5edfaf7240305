import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { type TextVariant, colors, radius, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { ground: 'accent', pressed: 'accentPressed', ink: 'onAccent' },
  secondary: { ground: 'raised', pressed: 'pressed', ink: 'text' },
  danger: { ground: 'raised', pressed: 'pressed', ink: 'danger' },
} as const;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  textVariant?: TextVariant;
  maxScale?: number;
}

export function Button({
  label,
  kind = 'secondary',
  icon: Glyph,
  textVariant = 'label',
  maxScale,
  style,
  ...props
}: Props) {
  const { ground, pressed, ink } = KINDS[kind];
  return (
    <Touchable
      {...props}
      pressedColor={pressed}
      style={[styles.button, { backgroundColor: colors[ground] }, style]}
    >
      {Glyph && <Glyph size={18} color={colors[ink]} />}
      <Text variant={textVariant} color={ink} maxScale={maxScale} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
