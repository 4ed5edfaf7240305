import { Text } from 'react-native';

/** Stands in for ../Banner in tests of the app: always filled, and with no ad library. */
export function Banner() {
  return <Text>Placeholder ad</Text>;
}
