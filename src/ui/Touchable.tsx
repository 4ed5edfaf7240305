import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { acceptTap } from './doubleTap';
import { type Color, TOUCH_TARGET, colors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  pressedColor?: Color;
  /** Unavailable for a moment. Unlike `disabled`, it keeps the keyboard's focus. */
  busy?: boolean;
  /** Acts on both halves of a double tap, as a die button or a stepper does. */
  countsTaps?: boolean;
}

/** Wraps a press handler so that it is not called for the second half of a double tap. */
export function onSingleTap(onPress: PressableProps['onPress'], countsTaps = false) {
  return (event: GestureResponderEvent) => {
    const { pageX: x, pageY: y, timestamp = event.timeStamp } = event.nativeEvent;
    // A press by keyboard or screen reader has no place, and is never a slip of the finger.
    if (!(x || y) || acceptTap({ x, y, time: timestamp }, countsTaps)) onPress?.(event);
  };
}

/** The base of every control: large enough for a thumb, and visibly pressed or disabled. */
export function Touchable({
  style,
  pressedColor = 'pressed',
  busy,
  countsTaps,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-disabled={busy}
      {...props}
      // An explicit false would override `aria-disabled`.
      disabled={props.disabled || undefined}
      onPress={busy ? undefined : onSingleTap(props.onPress, countsTaps)}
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
