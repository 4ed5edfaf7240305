import { StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { type Color, colors, radius } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  color?: Color;
}

export function IconButton({ icon: Glyph, label, color = 'text', style, ...props }: Props) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Glyph size={22} strokeWidth={1.8} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
