import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { colors } from '../../ui/theme';
import { EntitlementStore } from '../entitlement';
import { type Finding, FINDINGS } from '../messages';
import { PurchaseStore } from '../purchase';
import { RecoveryForm } from './RecoveryForm';

const DETAILS: Partial<Record<Finding, string>> = {
  processing: 'The app unlocks by itself when it clears.',
};

/** The Restore purchase button, which asks for a recovery code when its lookup finds no purchase. */
export const Restore = observer(function Restore() {
  const purchase = useStore(PurchaseStore);
  const entitlement = useStore(EntitlementStore);
  const [looking, setLooking] = useState(false);
  const [finding, setFinding] = useState<Finding>();
  if (finding === 'processing' && !purchase.isProcessing) setFinding(undefined);

  async function restore() {
    if (looking) return;
    setLooking(true);
    const outcome = await purchase.restorer.restore();
    if (outcome !== 'done') setFinding(outcome);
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
      {finding && (
        <RecoveryForm
          title={FINDINGS[finding]}
          detail={entitlement.unlocked ? 'This device stays unlocked.' : DETAILS[finding]}
          onClose={() => setFinding(undefined)}
        />
      )}
    </>
  );
});
