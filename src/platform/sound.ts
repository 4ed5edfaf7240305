import { Platform } from 'react-native';
import { getSystemHapticStatus } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type { SoundPlayer } from '../tray/impacts/players';
import { SOUND_NAMES } from '../tray/impacts/sounds';

export function createSoundPlayer(): SoundPlayer {
  const android = Platform.OS === 'android';

  // The category must be set before any sound loads.
  if (android) {
    // Playback follows the media volume, where Ambient would follow the notification volume.
    // Without the mixing flag, each play takes audio focus from the user's music.
    Sound.setCategory('Playback', true);
  } else {
    // Ambient follows the silent switch and always mixes. The flag adds a Bluetooth option that
    // only recording categories accept: the call would fail and leave the default category, which
    // stops the music.
    Sound.setCategory('Ambient', false);
  }

  const folder = android ? 'asset:/sounds' : `${Sound.MAIN_BUNDLE}/sounds`;
  const sounds = new Map(SOUND_NAMES.map((name) => [name, new Sound(`${name}.wav`, folder)]));

  const play: SoundPlayer['play'] = (name, volume) =>
    void sounds.get(name)?.setVolume(volume).play();
  return { play: android ? whileRingerIsOn(play) : play };
}

/** Android's ringer mode does not mute media, so it is read before each sound. */
const whileRingerIsOn =
  (play: SoundPlayer['play']): SoundPlayer['play'] =>
  (name, volume) =>
    void getSystemHapticStatus().then(({ ringerMode }) => {
      if (ringerMode === 'normal') play(name, volume);
    });
