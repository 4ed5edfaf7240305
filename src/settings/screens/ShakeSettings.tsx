import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { DeviceStore } from '../../platform/device';
import { toaster } from '../../platform/toaster';
import { Choice } from '../../ui/Choice';
import { useStore } from '../../ui/stores';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { SettingsStore } from '../settings';

const SENSITIVITIES = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

export const ShakeSettings = observer(() => {
  const settings = useStore(SettingsStore);
  const device = useStore(DeviceStore);
  if (device.sensor === 'missing') return null;

  const turn = async (on: boolean) => {
    if (on && device.sensor === 'withheld' && !(await device.askForSensor())) {
      toaster.show('Shake needs access to motion', 'error');
    } else {
      settings.change({ shakeEnabled: on });
    }
  };
  return (
    <>
      <SwitchRow
        title="Shake to roll"
        value={settings.values.shakeEnabled && device.sensor === 'ready'}
        onChange={turn}
      />
      <View style={styles.sensitivity}>
        <Text>Shake sensitivity</Text>
        <Choice
          label="Shake sensitivity"
          options={SENSITIVITIES}
          value={settings.values.shakeSensitivity}
          onChange={(shakeSensitivity) => settings.change({ shakeSensitivity })}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  sensitivity: {
    gap: space.s,
    padding: space.l,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
});
