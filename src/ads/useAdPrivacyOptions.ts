import { useEffect, useState } from 'react';
import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
} from 'react-native-google-mobile-ads';

/**
 * The way to reopen the consent form, where the user's region requires that one is offered. It
 * rejects when the form cannot be loaded. With `showsAds` false the ad library is left alone.
 */
export function useAdPrivacyOptions(showsAds: boolean): (() => Promise<unknown>) | undefined {
  const [required, setRequired] = useState(false);
  useEffect(() => {
    if (!showsAds) return;
    AdsConsent.getConsentInfo().then(
      ({ privacyOptionsRequirementStatus: status }) =>
        setRequired(status === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED),
      () => setRequired(false),
    );
  }, [showsAds]);
  return showsAds && required ? () => AdsConsent.showPrivacyOptionsForm() : undefined;
}
