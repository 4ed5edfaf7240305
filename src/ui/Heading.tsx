import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

/** The title of a section of a page. */
export function Heading({ children }: { children: string }) {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xl, marginBottom: space.xs, paddingHorizontal: space.l },
});
