import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';
import { type Color, TOUCH_TARGET, colors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  pressedColor?: Color;
}

/** The base of every control: large enough for a thumb, and visibly pressed or disabled. */
export function Touchable({ style, pressedColor = 'pressed', ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && { backgroundColor: colors[pressedColor] },
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, userSelect: 'none' },
  disabled: { opacity: 0.42 },
});
