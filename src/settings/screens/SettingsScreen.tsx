import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { UnlockSettings } from '../../purchase/screens/UnlockSettings';
import { Heading } from '../../ui/Heading';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { SwitchRow } from '../../ui/SwitchRow';
import { SettingsStore } from '../settings';
import { AboutSettings } from './AboutSettings';
import { ShakeSettings } from './ShakeSettings';

export const SettingsScreen = observer(() => {
  const navigation = useNavigation();
  const settings = useStore(SettingsStore);
  const bind = (name: 'sound' | 'haptics' | 'quickRolls' | 'keepAwake') => ({
    value: settings.values[name],
    onChange: (value: boolean) => settings.change({ [name]: value }),
  });
  return (
    <Page title="Settings">
      <Row
        testID="open-skins"
        title="Skins"
        detail={settings.skin.name}
        onPress={() => navigation.navigate('Skins')}
      />
      <Row
        title="Sets"
        detail="Named handfuls, rolled in one tap"
        onPress={() => navigation.navigate('Sets')}
      />
      <Row
        title="Are my dice fair?"
        detail="Every roll, counted and checked"
        onPress={() => navigation.navigate('FairDice')}
      />

      <Heading>Rolling</Heading>
      <SwitchRow title="Sound" {...bind('sound')} />
      <SwitchRow title="Haptics" {...bind('haptics')} />
      <ShakeSettings />
      <SwitchRow title="Quick rolls" detail="The same throw, unseen" {...bind('quickRolls')} />
      <SwitchRow title="Keep the screen awake" detail="While at the table" {...bind('keepAwake')} />

      <UnlockSettings />

      <Heading>About</Heading>
      <AboutSettings />
    </Page>
  );
});
