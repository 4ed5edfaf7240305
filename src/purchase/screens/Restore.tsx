import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { colors } from '../../ui/theme';
import { EntitlementStore } from '../entitlement';
import { PurchaseStore } from '../purchase';
import { RecoveryForm } from './RecoveryForm';

/** The Restore purchase button, which asks for a recovery code when its lookup finds nothing. */
export const Restore = observer(function Restore() {
  const purchase = useStore(PurchaseStore);
  const entitlement = useStore(EntitlementStore);
  const [looking, setLooking] = useState(false);
  const [asksForCode, setAsksForCode] = useState(false);

  async function restore() {
    if (looking) return;
    setLooking(true);
    if ((await purchase.restorer.restore()) === 'not-found') setAsksForCode(true);
    setLooking(false);
  }

  return (
    <>
      <Row
        title="Restore purchase"
        detail={entitlement.unlocked ? undefined : 'Bought it before, here or on another device?'}
        aria-busy={looking}
        onPress={() => void restore()}
        trailing={
          looking ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <RotateCcw size={20} color={colors.muted} />
          )
        }
      />
      {asksForCode && <RecoveryForm onClose={() => setAsksForCode(false)} />}
    </>
  );
});
