import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useRoot } from '../../app/context';
import { Choice } from '../../ui/Choice';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';

const SENSITIVITIES = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
] as const;

export const ShakeSettings = observer(() => {
  const { settings, device, services } = useRoot();
  if (device.sensor === 'missing') return null;

  const turn = async (on: boolean) => {
    if (on && device.sensor === 'withheld' && !(await device.askForSensor())) {
      services.toaster.show('Shake needs access to motion', 'error');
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
