import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, NativeModules } from 'react-native';
import { TestIds } from 'react-native-google-mobile-ads';
import { AdSlot } from './AdSlot';

jest.mock('./Banner', () => jest.requireActual('./Banner'));

const { RNGoogleMobileAdsModule: ads, RNGoogleMobileAdsConsentModule: consent } = NativeModules;
const onOpenPurchase = jest.fn();

const slot = (props?) => (
  <AdSlot hidden={false} mayAskConsent onOpenPurchase={onOpenPurchase} {...props} />
);
const height = () => Object.assign({}, ...screen.getByTestId('ad-slot').props.style).height;
const nativeBanner = () =>
  screen.container.queryAll(({ type }) => type === 'RNGoogleMobileAdsBannerView')[0];
const bannerSays = (nativeEvent) => act(() => nativeBanner().props.onNativeEvent({ nativeEvent }));
const load = () => bannerSays({ type: 'onAdLoaded', width: 320, height: 50 });
const fail = () => bannerSays({ type: 'onAdFailedToLoad', code: 'no-fill', message: 'No ad' });

test('before the first roll, the house banner holds the space and Google is not asked', async () => {
  await render(slot({ mayAskConsent: false }));
  await fireEvent.press(screen.getByRole('button'));
  expect(onOpenPurchase).toHaveBeenCalled();
  expect(height()).toBe(62);
  expect(consent.requestInfoUpdate).not.toHaveBeenCalled();
  expect(ads.initialize).not.toHaveBeenCalled();
});

test('consent is not asked for during a roll', async () => {
  await render(slot({ hidden: true }));
  expect(consent.requestInfoUpdate).not.toHaveBeenCalled();
});

test('the library starts, and an ad is requested, only once consent is settled', async () => {
  let answer;
  consent.loadAndShowConsentFormIfRequired.mockReturnValueOnce(new Promise((r) => (answer = r)));
  await render(slot());
  expect(ads.initialize).not.toHaveBeenCalled();
  expect(nativeBanner()).toBeUndefined();

  await act(async () => answer({ canRequestAds: true }));
  expect(ads.initialize).toHaveBeenCalledTimes(1);
  expect(ads.setAudioSessionIsApplicationManaged).toHaveBeenCalledWith(true);
  expect(nativeBanner().props.unitId).toBe(TestIds.BANNER);
  await load();
  expect(screen.queryByText('Unlock')).toBeNull();
  expect(height()).toBe(62);
});

test('without leave to request ads, the library never starts and the slot collapses', async () => {
  consent.requestInfoUpdate.mockRejectedValueOnce(new Error('Offline'));
  consent.getConsentInfo.mockResolvedValueOnce({ canRequestAds: false });
  await render(slot());
  expect(ads.initialize).not.toHaveBeenCalled();
  expect(height()).toBe(0);
  expect(screen.queryByRole('button')).toBeNull();
});

test('an unlock during the consent dialog leaves the library unstarted', async () => {
  let answer;
  consent.loadAndShowConsentFormIfRequired.mockReturnValueOnce(new Promise((r) => (answer = r)));
  const { unmount } = await render(slot());
  await unmount();
  await act(async () => answer({ canRequestAds: true }));
  expect(ads.initialize).not.toHaveBeenCalled();
});

test('during a roll the ad is unseen and untouchable, keeps its space and is not reloaded', async () => {
  const { rerender } = await render(slot());
  await load();
  const banner = nativeBanner();
  await rerender(slot({ hidden: true }));
  expect(banner).not.toBeVisible();
  expect(banner.parent).toHaveStyle({ pointerEvents: 'none' });
  expect(height()).toBe(62);

  await rerender(slot());
  expect(nativeBanner()).toBe(banner);
  expect(banner).toBeVisible();
  expect(ads.initialize).toHaveBeenCalledTimes(1);
});

test.each(['hidden', 'touched'])('an empty slot waits to collapse while %s', async (prop) => {
  const { rerender } = await render(slot());
  await rerender(slot({ [prop]: true }));
  await fail();
  expect(height()).toBe(62);
  await rerender(slot());
  expect(height()).toBe(0);
});

test('a failed refresh leaves the last ad up', async () => {
  await render(slot());
  await load();
  await fail();
  expect(nativeBanner()).toBeVisible();
});

test('a collapsed slot tries again on return to the app, and opens only when filled', async () => {
  await render(slot());
  await fail();
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => onChange('active'));
  expect(height()).toBe(0);
  await load();
  expect(height()).toBe(62);
});
