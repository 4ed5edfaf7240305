import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** Says, on the bare felt, why no dice are to be seen. */
export function TrayNotice({ reason, children }: { reason?: string; children?: ReactNode }) {
  return (
    <View style={styles.notice}>
      {reason && (
        <Text role="alert" centered maxScale={1.3}>
          {reason} You can still roll.
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: space.s, padding: space.xl },
});
