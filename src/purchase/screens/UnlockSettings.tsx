import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Platform, StyleSheet, View } from 'react-native';
import { CODE_INSTALLS } from '../../../contract/recoveryCode';
import { share } from '../../platform/share';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Check, Share } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { EntitlementStore } from '../entitlement';
import { NOTICES } from '../messages';
import { PurchaseStore } from '../purchase';
import { Restore } from './Restore';

const TITLE = 'Remove ads / unlock';

function RecoveryCode({ code }: { code: string }) {
  return (
    <View style={styles.recovery}>
      <Text>Recovery code</Text>
      <Text testID="recovery-code" variant="heading" color="accent" selectable>
        {code}
      </Text>
      <Text variant="caption" color="muted">
        Keep it somewhere safe and private. It restores your purchase on a new phone or after a
        reinstall, up to {CODE_INSTALLS} times.
      </Text>
      <Button
        label={Platform.OS === 'web' ? 'Copy code' : 'Save or copy code'}
        icon={Share}
        onPress={() => void share(code)}
        style={styles.share}
      />
    </View>
  );
}

/** The purchase's section of Settings. */
export const UnlockSettings = observer(function UnlockSettings() {
  const entitlement = useStore(EntitlementStore);
  const purchase = useStore(PurchaseStore);
  const navigation = useNavigation();
  return (
    <>
      <Heading>Purchase</Heading>
      {entitlement.unlocked ? (
        <Row
          title={TITLE}
          trailing={
            <View style={styles.state}>
              <Check size={20} color={colors.accent} />
              <Text variant="label" color="accent" maxScale={1.3}>
                Unlocked
              </Text>
            </View>
          }
        />
      ) : (
        <Row
          title={TITLE}
          detail={purchase.isProcessing ? NOTICES.processing : 'No ads and every skin. Pay once.'}
          onPress={() => navigation.navigate('Purchase')}
        />
      )}
      {entitlement.recoveryCode !== null && <RecoveryCode code={entitlement.recoveryCode} />}
      <Restore />
    </>
  );
});

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  recovery: {
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  share: { alignSelf: 'flex-start', marginTop: space.s },
});
