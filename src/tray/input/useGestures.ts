import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Touch } from '../../ui/doubleTap';
import { type Gesture, type GestureListener, startGesture } from './gesture';

/** Responder props that follow the first finger, or the mouse, and ignore any others. */
export function useGestures(
  viewWidth: number,
  dieAt: (x: number, y: number) => string | undefined,
  listener: GestureListener,
): ViewProps {
  const active = useRef<{ finger: number; gesture: Gesture }>(undefined);
  useEffect(() => () => active.current?.gesture.cancel(), []);

  const follow =
    (step: 'move' | 'lift') =>
    ({ nativeEvent: { changedTouches, timestamp } }: GestureResponderEvent) => {
      const touch = changedTouches.find(({ identifier }) => identifier === active.current?.finger);
      if (touch) active.current?.gesture[step](touchOf(touch, timestamp));
    };

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent: event }) => {
      const dieId = dieAt(event.locationX, event.locationY);
      const gesture = startGesture(touchOf(event, event.timestamp), dieId, viewWidth, listener);
      active.current = { finger: event.identifier, gesture };
      // Keeps a scroll view around the tray from taking the swipe.
      return true;
    },
    onResponderMove: follow('move'),
    onResponderEnd: follow('lift'),
    onResponderTerminate: () => active.current?.gesture.cancel(),
  };
}

/** Page coordinates, because on Android a location is relative to whichever view is under it. */
function touchOf({ pageX, pageY }: { pageX: number; pageY: number }, time: number): Touch {
  return { x: pageX, y: pageY, time };
}
