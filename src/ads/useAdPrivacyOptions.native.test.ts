import { renderHook } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { useAdPrivacyOptions } from './useAdPrivacyOptions';

const consent = NativeModules.RNGoogleMobileAdsConsentModule;

test('the form is offered where it is required', async () => {
  consent.getConsentInfo.mockResolvedValueOnce({ privacyOptionsRequirementStatus: 'REQUIRED' });
  const { result } = await renderHook(() => useAdPrivacyOptions(true));
  await result.current();
  expect(consent.showPrivacyOptionsForm).toHaveBeenCalledTimes(1);
});

test('elsewhere it is not', async () => {
  const { result } = await renderHook(() => useAdPrivacyOptions(true));
  expect(result.current).toBeUndefined();
});

test("a buyer's app does not even ask", async () => {
  const { result } = await renderHook(() => useAdPrivacyOptions(false));
  expect(result.current).toBeUndefined();
  expect(consent.getConsentInfo).not.toHaveBeenCalled();
});
