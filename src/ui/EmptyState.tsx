import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icons';
import { Text } from './Text';
import { colors, space } from './theme';

interface Props {
  icon: Icon;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Glyph, title, message, children }: Props) {
  return (
    <View style={styles.box}>
      <Glyph size={44} strokeWidth={1.3} color={colors.accent} />
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  message: { maxWidth: 360 },
});
