import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Warning } from '../ui/icons';
import { colors } from '../ui/theme';

/** Stands in for the whole app after a screen throws while rendering. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView role="alert" contentContainerStyle={styles.content}>
        <EmptyState
          icon={Warning}
          title="Something went wrong"
          message="Your dice, history, sets and purchase are safe."
        >
          <Button label="Back to the table" kind="primary" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.table },
  content: { flexGrow: 1 },
});
