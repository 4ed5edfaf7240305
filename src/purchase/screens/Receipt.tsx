import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CODE_RATE } from '../../../contract/recoveryCode';
import { share } from '../../platform/share';
import { Button } from '../../ui/Button';
import { Share } from '../../ui/icons';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { EntitlementStore } from '../entitlement';

function RecoveryCode({ code }: { code: string }) {
  return (
    <>
      <Text testID="recovery-code" variant="heading" color="accent" selectable>
        {code}
      </Text>
      <Text variant="caption" color="muted">
        Keep it somewhere safe and private. It restores your purchase on a new device or after a
        reinstall, up to {CODE_RATE.installs} times in {CODE_RATE.days} days.
      </Text>
      <Button
        label={Platform.OS === 'web' ? 'Copy code' : 'Save or copy code'}
        icon={Share}
        onPress={() => void share(code)}
        style={styles.share}
      />
    </>
  );
}

/** What a buyer needs to move the purchase, or to get help with it. */
export const Receipt = observer(function Receipt({ withoutCode }: { withoutCode?: ReactNode }) {
  const { recoveryCode, purchaseRef } = useStore(EntitlementStore);
  return (
    <View style={styles.receipt}>
      <View style={styles.part}>
        <Text>Recovery code</Text>
        {recoveryCode === null ? withoutCode : <RecoveryCode code={recoveryCode} />}
      </View>
      {purchaseRef !== null && (
        <View style={styles.part}>
          <Text>Order reference</Text>
          <Text testID="order-reference" variant="caption" color="muted" selectable>
            {purchaseRef}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  receipt: { gap: space.m, paddingHorizontal: space.l },
  part: { gap: space.xs },
  share: { alignSelf: 'flex-start', marginTop: space.s },
});
