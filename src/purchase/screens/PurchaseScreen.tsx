import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPrice } from '../../../contract/price';
import { DeviceStore } from '../../platform/device';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { space } from '../../ui/theme';
import { EntitlementStore } from '../entitlement';
import { PurchaseStore } from '../purchase';
import { Pitch } from './Pitch';
import { PurchaseNotice } from './PurchaseNotice';
import { Restore } from './Restore';

/** The provider's report can reach the merchant some seconds after the buyer is back. */
const POLL_MS = 2000;

const Actions = observer(function Actions() {
  const purchase = useStore(PurchaseStore);
  const navigation = useNavigation();
  const { notice, price } = purchase;
  const offer = price ? `Buy for ${formatPrice(price)}` : 'Buy';
  return (
    <>
      <PurchaseNotice
        notice={notice}
        onRetry={purchase.offerFailed ? () => void purchase.loadOffer() : undefined}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" onPress={() => navigation.goBack()} style={styles.cancel} />
        <Button
          testID="buy"
          kind="primary"
          label={purchase.buyOnlyChecks ? 'Check again' : offer}
          disabled={!purchase.canBuy}
          onPress={() => void purchase.buy()}
          style={styles.buy}
        />
      </View>
    </>
  );
});

export const PurchaseScreen = observer(function PurchaseScreen() {
  const purchase = useStore(PurchaseStore);
  const entitlement = useStore(EntitlementStore);
  const device = useStore(DeviceStore);
  const { unlocked } = entitlement;
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      if (unlocked) return undefined;
      const close = purchase.open();
      const poller = setInterval(() => {
        // The app does not check while it is in the background, where a toast would go unseen.
        if (device.inFront) void purchase.poll();
      }, POLL_MS);
      return () => {
        clearInterval(poller);
        close();
      };
    }, [purchase, device, unlocked]),
  );

  useEffect(() => {
    if (unlocked && isFocused) navigation.goBack();
  }, [unlocked, isFocused, navigation]);

  return (
    <Page title="Purchase" footer={<Actions />}>
      <Pitch />
      <Restore />
    </Page>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.s },
  cancel: { flexGrow: 1 },
  buy: { flexGrow: 4 },
});
