import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';
import { type Color, TOUCH_TARGET, colors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  pressedColor?: Color;
  /** Unavailable for a moment. Unlike `disabled`, it keeps the keyboard's focus. */
  busy?: boolean;
}

/** The base of every control: large enough for a thumb, and visibly pressed or disabled. */
export function Touchable({ style, pressedColor = 'pressed', busy, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-disabled={busy}
      {...props}
      // An explicit false would override `aria-disabled`.
      disabled={props.disabled || undefined}
      onPress={busy ? undefined : props.onPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && { backgroundColor: colors[pressedColor] },
        (props.disabled || busy) && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, userSelect: 'none' },
  disabled: { opacity: 0.42 },
});
