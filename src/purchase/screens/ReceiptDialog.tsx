import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useStore } from '../../ui/stores';
import { PurchaseStore } from '../purchase';
import { Receipt } from './Receipt';

/** Opens over whichever screen is on show when a payment clears. */
export const ReceiptDialog = observer(function ReceiptDialog() {
  const { delivery } = useStore(PurchaseStore);
  if (!delivery.showsReceipt) return null;
  const close = () => delivery.closeReceipt();
  return (
    <Dialog
      title="Keep your purchase safe"
      onDismiss={close}
      buttons={<Button kind="primary" label="Done" onPress={close} style={styles.button} />}
    >
      <Receipt />
    </Dialog>
  );
});

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
