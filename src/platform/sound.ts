import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundPlayer } from '../feedback/players';
import { SOUND_NAMES } from '../feedback/sounds';

export function createSoundPlayer(): SoundPlayer {
  const android = Platform.OS === 'android';

  // Ambient follows the silent switch and the ringer mode. It must be set before any sound loads.
  // Android needs the mixing flag, or each play takes audio focus from the user's music. On iOS
  // Ambient always mixes, and the flag adds a Bluetooth option that only recording categories
  // accept: the call would fail and leave the default category, which stops the music.
  Sound.setCategory('Ambient', android);

  const folder = android ? 'asset:/sounds' : `${Sound.MAIN_BUNDLE}/sounds`;
  const sounds = new Map(SOUND_NAMES.map((name) => [name, new Sound(`${name}.wav`, folder)]));

  return {
    play: (name, volume) => void sounds.get(name)?.setVolume(volume).play(),
  };
}
