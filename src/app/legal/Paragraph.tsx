import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { type TextVariant, space } from '../../ui/theme';

export function Paragraph({ children, variant }: { children: string; variant?: TextVariant }) {
  return (
    <Text selectable variant={variant} color="muted" style={styles.paragraph}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: space.l, paddingVertical: space.s },
});
