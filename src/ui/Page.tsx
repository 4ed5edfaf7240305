import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { ChevronLeft } from './icons';
import { Text } from './Text';
import { PAGE_WIDTH, colors, space } from './theme';
import { useFocusOnShow } from './useFocusOnShow';

interface Props {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list that scrolls itself. */
  scrollsItself?: boolean;
  children: ReactNode;
}

/** The frame of every screen but Table: a header with Back, then centred, scrolling content. */
export function Page({ title, actions, footer, scrollsItself, children }: Props) {
  const navigation = useNavigation();
  const main = useFocusOnShow();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View ref={main} role="main" style={styles.column}>
          <View style={styles.header}>
            <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
            <Text variant="title" role="heading" style={styles.fill}>
              {title}
            </Text>
            {actions}
          </View>
          {scrollsItself ? (
            // The browser's style sheet finds it by this ID.
            <View id="virtual-list" style={styles.fill}>
              {children}
            </View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.table },
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  content: { flexGrow: 1, paddingBottom: space.xl },
  footer: { gap: space.s, padding: space.l, borderTopWidth: 1, borderColor: colors.line },
});
