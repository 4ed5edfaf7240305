import { useFocusEffect } from '@react-navigation/native';
import { type ComponentRef, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type * as native from './useFocusOnShow';

/** Moves keyboard focus to a screen when it is shown, since the focused control was just hidden. */
export const useFocusOnShow: typeof native.useFocusOnShow = () => {
  const ref = useRef<ComponentRef<typeof View>>(null);
  useFocusEffect(
    useCallback(() => {
      const element: unknown = ref.current;
      if (element instanceof HTMLElement && !element.contains(document.activeElement)) {
        element.tabIndex = -1;
        element.focus();
      }
    }, []),
  );
  return ref;
};
