import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPrice } from '../../../contract/price';
import { skinById } from '../../skins/skins';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { space } from '../../ui/theme';
import { EntitlementStore } from '../entitlement';
import { PurchaseStore } from '../purchase';
import { Pitch } from './Pitch';
import { PurchaseNotice } from './PurchaseNotice';
import { Restore } from './Restore';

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
          label={purchase.isProcessing ? 'Check again' : offer}
          disabled={!purchase.canBuy}
          onPress={() => void purchase.buy()}
          style={styles.buy}
        />
      </View>
    </>
  );
});

export const PurchaseScreen = observer(function PurchaseScreen({
  route,
}: {
  route: { params?: { skin?: string } };
}) {
  const purchase = useStore(PurchaseStore);
  const entitlement = useStore(EntitlementStore);
  const skinId = skinById(route.params?.skin ?? '')?.id;
  const { unlocked } = entitlement;
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => (unlocked ? undefined : purchase.open(skinId)), [purchase, skinId, unlocked]),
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
