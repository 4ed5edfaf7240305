import { useWindowDimensions } from 'react-native';

/** How much larger than normal the user has asked text to be. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
