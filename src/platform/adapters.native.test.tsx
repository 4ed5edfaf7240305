import { render } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
  Share,
} from 'react-native';
import { SOUND_NAMES } from '../tray/impacts/sounds';
import { connectivity } from './connectivity';
import { haptics } from './haptics';
import { installIdentity } from './installIdentity';
import { KeepAwake } from './KeepAwake';
import { linkOpener } from './linkOpener';
import { secureRandom } from './secureRandom';
import { sharer } from './sharer';
import { createSoundPlayer } from './sound';
import { storage } from './storage';
import { toaster } from './toaster';

const ios = Platform.OS === 'ios';

test('storage gives back what was set, and nothing for a new key', () => {
  storage.set('greeting', 'héllo 🎲');
  expect(storage.get('greeting')).toBe('héllo 🎲');
  expect(storage.get('other')).toBeUndefined();
});

test('random words come from the native generator, however many are asked for', () => {
  const { getRandomBase64 } = NativeModules.RNGetRandomValues;
  const allOnes = (length) => Buffer.alloc(length, 0xff).toString('base64');
  getRandomBase64.mockImplementationOnce(allOnes).mockImplementationOnce(allOnes);
  const words = new Uint32Array(20_000);
  secureRandom(words);
  expect(getRandomBase64.mock.calls).toEqual([[65_536], [14_464]]);
  expect(words.every((word) => word === 0xffffffff)).toBe(true);
});

test('a toast is shown once while it is up, and VoiceOver is told', () => {
  const shown = () =>
    ios
      ? NativeModules.Burnt.toastAsync.mock.calls.map(([options]) => options.title)
      : NativeModules.ToastAndroid.showWithGravityAndOffset.mock.calls.map(([title]) => title);
  toaster.show('Table is full', 'error');
  toaster.show('Table is full', 'error');
  expect(shown()).toEqual(['Table is full']);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(ios ? 1 : 0);

  jest.advanceTimersByTime(3000);
  toaster.show('Table is full', 'error');
  toaster.show('Skin applied', 'done');
  expect(shown()).toEqual(['Table is full', 'Table is full', 'Skin applied']);
});

test('connectivity follows the system and probes no host', async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  const states = [];
  const stop = connectivity.watch((online) => states.push(online));
  await jest.advanceTimersByTimeAsync(120_000);
  expect(states.at(-1)).toBe(true);

  const change = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  change({ type: 'none', isConnected: false });
  expect(states.at(-1)).toBe(false);

  stop();
  change({ type: 'wifi', isConnected: true });
  expect(states.at(-1)).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});

test('the install ID is saved once, under no biometric lock', async () => {
  const id = await installIdentity.get();
  expect(await installIdentity.get()).toBe(id);
  const saves = NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.calls;
  expect(saves).toEqual([
    [expect.objectContaining({ storage: 'KeystoreAESGCM_NoAuth' }), 'install', id],
  ]);
  expect(saves[0][0].accessControl).toBeUndefined();
});

test('sharing tells a dismissed sheet from a used one', async () => {
  const share = jest.spyOn(Share, 'share');
  share.mockResolvedValueOnce({ action: Share.sharedAction });
  share.mockResolvedValueOnce({ action: Share.dismissedAction });
  expect([await sharer.share('2d6: 7'), await sharer.share('')]).toEqual(['shared', 'dismissed']);
  expect(share).toHaveBeenCalledWith({ message: '2d6: 7' });
});

test('a link that cannot be opened rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await expect(linkOpener.open('https://example.com/')).rejects.toThrow('No browser');
});

test('the screen is kept awake only while KeepAwake is mounted', async () => {
  const { activate, deactivate } = NativeModules.ReactNativeKCKeepAwake;
  const { unmount } = await render(<KeepAwake />);
  expect([activate.mock.calls.length, deactivate.mock.calls.length]).toEqual([1, 0]);
  await unmount();
  expect(deactivate).toHaveBeenCalledTimes(1);
});

test('a pulse carries its intensity, and a hard one is sharper', () => {
  haptics.pulse(0.4, false);
  haptics.pulse(0.9, true);
  const [[[thud], options], [[click]]] = NativeModules.RNHapticFeedback.triggerPattern.mock.calls;
  expect([thud.intensity, click.intensity]).toEqual([0.4, 0.9]);
  expect(click.sharpness).toBeGreaterThan(thud.sharpness);
  expect(options.ignoreAndroidSystemSettings).toBe(false);
});

describe('sound', () => {
  const { setCategory, prepare, setVolume, play } = NativeModules.RNSound;

  test('takes a category that follows the media volume and leaves music playing, before loading', () => {
    createSoundPlayer();
    expect(setCategory.mock.calls).toEqual([ios ? ['Ambient', false] : ['Playback', true]]);
    expect(setCategory.mock.invocationCallOrder[0]).toBeLessThan(
      prepare.mock.invocationCallOrder[0],
    );
  });

  test('loads every sound from where the native project puts it', () => {
    createSoundPlayer();
    const folder = ios ? '/DiceRoller.app/sounds' : 'asset:/sounds';
    expect(prepare.mock.calls.map(([path]) => path)).toEqual(
      SOUND_NAMES.map((name) => `${folder}/${name}.wav`),
    );
  });

  test('plays the named sound at the given volume', async () => {
    createSoundPlayer().play('wall-2', 0.5);
    await jest.advanceTimersByTimeAsync(0);
    const [, key] = prepare.mock.calls.find(([path]) => path.endsWith('wall-2.wav'));
    expect(setVolume.mock.calls[0].slice(0, 2)).toEqual([key, 0.5]);
    expect(play.mock.calls).toEqual([[key, expect.any(Function)]]);
  });

  test("Android's ringer mode is obeyed from the next sound, and iOS mutes by itself", async () => {
    const { getSystemHapticStatus } = NativeModules.RNHapticFeedback;
    const player = createSoundPlayer();
    const heard = [];
    for (const ringerMode of ['normal', 'silent', 'vibrate', 'normal']) {
      if (!ios) getSystemHapticStatus.mockResolvedValueOnce({ ringerMode });
      play.mockClear();
      player.play('wall-2', 0.5);
      await jest.advanceTimersByTimeAsync(0);
      heard.push(play.mock.calls.length);
    }
    expect(heard).toEqual(ios ? [1, 1, 1, 1] : [1, 0, 0, 1]);
    expect(getSystemHapticStatus).toHaveBeenCalledTimes(ios ? 0 : 4);
  });
});
