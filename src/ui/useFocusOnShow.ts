import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';

/** A phone's navigator moves the screen reader to each new screen itself. */
export function useFocusOnShow(): Ref<ComponentRef<typeof View>> | undefined {
  return undefined;
}
