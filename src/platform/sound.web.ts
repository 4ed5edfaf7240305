import type { SoundPlayer } from '../tray/impacts/players';
import { SOUND_NAMES } from '../tray/impacts/sounds';

/** Web Audio mixes with other apps' music and obeys an iPhone's silent switch; <audio> does neither. */
export function createSoundPlayer(): SoundPlayer {
  let context: AudioContext | undefined;
  const buffers = new Map<string, AudioBuffer>();

  async function load(audio: AudioContext, name: string) {
    const response = await fetch(new URL(`../../assets/sounds/${name}.wav`, import.meta.url));
    buffers.set(name, await audio.decodeAudioData(await response.arrayBuffer()));
  }

  // Audio may start only during a gesture, and Safari suspends it again after a call or a lock.
  function wake() {
    if (!context) {
      const audio = (context = new AudioContext());
      // A sound that fails to load stays silent, and the dice roll all the same.
      void Promise.allSettled(SOUND_NAMES.map((name) => load(audio, name)));
    }
    if (context.state !== 'running') void context.resume();
  }
  for (const gesture of ['pointerup', 'touchend', 'keydown']) {
    window.addEventListener(gesture, wake, { capture: true, passive: true });
  }

  return {
    play(name, volume) {
      const buffer = buffers.get(name);
      // Sounds started while suspended would all go off together on the next tap.
      if (!buffer || context?.state !== 'running') return;
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(new GainNode(context, { gain: volume })).connect(context.destination);
      source.start();
    },
  };
}
