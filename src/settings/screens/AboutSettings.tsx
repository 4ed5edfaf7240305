import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useAdPrivacyOptions } from '../../ads/useAdPrivacyOptions';
import { useRoot } from '../../app/context';
import { config } from '../../platform/config';
import { Row } from '../../ui/Row';

export const AboutSettings = observer(() => {
  const { entitlement, services } = useRoot();
  const navigation = useNavigation();
  const showAdPrivacyOptions = useAdPrivacyOptions(!entitlement.unlocked);
  const reportFailure = () => services.toaster.show("Couldn't open that, try again", 'error');
  const open = (url: string) => services.linkOpener.open(url).catch(reportFailure);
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
      {!entitlement.unlocked && <Row title="Report an ad" onPress={() => open(reportAdUrl)} />}
      <Row title="Third-party notices" onPress={() => navigation.navigate('Notices')} />
    </>
  );
});
