import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Platform } from 'react-native';
import { useAdPrivacyOptions } from '../../ads/useAdPrivacyOptions';
import { config } from '../../platform/config';
import { linkOpener } from '../../platform/linkOpener';
import { toaster } from '../../platform/toaster';
import { EntitlementStore } from '../../purchase/entitlement';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';

export const AboutSettings = observer(() => {
  const entitlement = useStore(EntitlementStore);
  const navigation = useNavigation();
  // A browser shows only the app's own banner.
  const showsAds = !entitlement.unlocked && Platform.OS !== 'web';
  const showAdPrivacyOptions = useAdPrivacyOptions(showsAds);
  const reportFailure = () => toaster.show("Couldn't open that, try again", 'error');
  const open = (url: string) => linkOpener.open(url).catch(reportFailure);
  const { privacyPolicyUrl, reportAdUrl } = config;
  return (
    <>
      <Row
        title="Privacy policy"
        onPress={() => (privacyPolicyUrl ? open(privacyPolicyUrl) : navigation.navigate('Privacy'))}
      />
      {showAdPrivacyOptions && (
        <Row
          title="Ad privacy options"
          onPress={() => showAdPrivacyOptions().catch(reportFailure)}
        />
      )}
      {showsAds && <Row title="Report an ad" onPress={() => open(reportAdUrl)} />}
      <Row title="Third-party notices" onPress={() => navigation.navigate('Notices')} />
    </>
  );
});
