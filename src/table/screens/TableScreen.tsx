import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AdSlot } from '../../ads/AdSlot';
import { DeviceStore } from '../../platform/device';
import { KeepAwake } from '../../platform/KeepAwake';
import { ShakeListener } from '../../platform/motion';
import { EntitlementStore } from '../../purchase/entitlement';
import { PurchaseStore } from '../../purchase/purchase';
import { SettingsStore } from '../../settings/settings';
import type { Tray } from '../../tray/tray';
import { useStore } from '../../ui/stores';
import { colors, space } from '../../ui/theme';
import { useFocusOnShow } from '../../ui/useFocusOnShow';
import { TableStore } from '../table';
import { Controls } from './Controls';
import { Readout } from './Readout';
import { SetChips } from './SetChips';
import { TableAnnouncement } from './TableAnnouncement';
import { type DialogRequest, TableDialog } from './TableDialog';
import { TrayArea } from './TrayArea';
import { useRollKey } from './useRollKey';
import { SIDE_WIDTH, useTableLayout } from './useTableLayout';

export const TableScreen = observer(({ tray }: { tray: Tray }) => {
  const navigation = useNavigation();
  const table = useStore(TableStore);
  const settings = useStore(SettingsStore);
  const device = useStore(DeviceStore);
  const entitlement = useStore(EntitlementStore);
  const { delivery } = useStore(PurchaseStore);
  const { sideBySide } = useTableLayout();
  const main = useFocusOnShow();
  const inFront = useIsFocused() && device.inFront;
  const [dialog, setDialog] = useState<DialogRequest>();
  const uncovered = inFront && !dialog && !delivery.showsReceipt;
  const [touched, setTouched] = useState(false);
  const { shakeEnabled, shakeSensitivity, keepAwake } = settings.values;

  useFocusEffect(useCallback(() => () => table.finishRoll(), [table]));
  useRollKey(uncovered, () => table.roll('tap'));

  const readout = <Readout open={setDialog} />;

  return (
    <SafeAreaView style={styles.screen}>
      {/* The tray and the ad keep their places in the tree, so a rotation remounts neither. */}
      <View ref={main} role="main" style={[styles.main, sideBySide && styles.row]}>
        {!sideBySide && readout}
        <TrayArea tray={tray} />
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.panel, sideBySide && styles.side]}
          contentContainerStyle={styles.panelContent}
        >
          {sideBySide && readout}
          <View
            onTouchStart={() => setTouched(true)}
            onTouchEnd={() => setTouched(false)}
            onTouchCancel={() => setTouched(false)}
          >
            <SetChips open={setDialog} />
            <Controls />
          </View>
          {!entitlement.unlocked && (
            <AdSlot
              hidden={table.rolling}
              touched={touched}
              covered={!uncovered}
              mayAskConsent={table.lastRoll !== undefined}
              onOpenPurchase={() => navigation.navigate('Purchase')}
            />
          )}
        </ScrollView>
        <TableAnnouncement />
      </View>
      <TableDialog request={dialog} onClose={() => setDialog(undefined)} />
      {inFront && keepAwake && <KeepAwake />}
      {uncovered && shakeEnabled && device.sensor === 'ready' && (
        <ShakeListener sensitivity={shakeSensitivity} onShake={() => table.roll('shake')} />
      )}
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.table },
  main: { flex: 1, paddingBottom: space.s },
  row: { flexDirection: 'row', paddingTop: space.s },
  // Under the tray it is as tall as its content, so it scrolls only beside the tray.
  panel: { flexGrow: 0, flexShrink: 0 },
  side: { width: SIDE_WIDTH },
  panelContent: { flexGrow: 1 },
});
