import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoot } from '../../app/context';
import { naturalOf } from '../../dice/readings';
import { Tray } from '../../tray/TrayView';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export const TrayArea = observer(() => {
  const { table, stage, settings, device } = useRoot();
  const settledRoll = table.status === 'settled' ? table.lastRoll : undefined;
  // Keyed by the roll, so that holding a die afterwards does not repeat the flourish.
  const highlights = useMemo(
    () =>
      (settledRoll ? table.loose : []).flatMap((die) => {
        const kind = naturalOf(die);
        return kind ? [{ dieId: die.id, kind }] : [];
      }),
    [table, settledRoll],
  );
  return (
    <View testID="tray" style={styles.tray}>
      <Tray
        stage={stage}
        skin={settings.skin}
        reduceMotion={device.reduceMotion}
        highlights={highlights}
        onTapDie={(id) => table.tap(id)}
        onHoldDie={(id) => table.hold(id)}
        onFlick={(flick) => table.roll('tap', flick)}
      />
      {table.dice.length === 0 && (
        <View style={styles.empty}>
          <Text variant="heading" centered>
            Tap a die to add it
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tray: { flex: 1, marginHorizontal: space.s },
  empty: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'none',
  },
});
