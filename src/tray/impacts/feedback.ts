import type { Impact } from '../../throw/impact';
import { createLimiter } from './limiter';
import type { HapticsPlayer, SoundPlayer } from './players';
import { soundName, TAKES, type Voice } from './sounds';

interface FeedbackOptions {
  sound: SoundPlayer;
  haptics: HapticsPlayer;
  /** Read at each hit, so that a switch takes effect at once. */
  settings: { readonly sound: boolean; readonly haptics: boolean };
  now?: () => number;
}

/** What the faintest impact gets, so that it can still be heard and felt. */
const LEAST_VOLUME = 0.12;
const LEAST_INTENSITY = 0.3;

/** Its multiples never fall into a cycle, so neither does the order of takes. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** A lighter hit on the felt is a die tipping onto its next face, and a harder one a landing. */
const HARDEST_TICK = 0.4;

function voiceOf({ surface, coin, strength }: Impact): Voice {
  if (coin) return 'coin';
  return surface === 'felt' && strength < HARDEST_TICK ? 'tick' : surface;
}

export function createFeedback({
  sound,
  haptics,
  settings,
  now = () => performance.now(),
}: FeedbackOptions) {
  const admit = createLimiter();
  const lastTake: Record<Voice, number> = { felt: 0, wall: 0, die: 0, coin: 0, tick: 0 };
  let played = 0;

  /** Steps on by one or two, so that no take follows itself. */
  function nextSound(voice: Voice): string {
    const step = (++played * GOLDEN_RATIO) % 1 < 0.5 ? 1 : 2;
    lastTake[voice] = (lastTake[voice] + step) % TAKES[voice];
    return soundName(voice, lastTake[voice]);
  }

  return {
    /** Takes one frame's impacts. They would be heard as one, so only the strongest is played. */
    onImpacts(impacts: readonly Impact[]): void {
      if (impacts.length === 0) return;
      const strongest = impacts.reduce((a, b) => (b.strength > a.strength ? b : a));
      const { surface, strength } = strongest;
      if (!admit(strength, now())) return;

      const scaled = (least: number) => least + (1 - least) * strength;
      if (settings.sound) sound.play(nextSound(voiceOf(strongest)), scaled(LEAST_VOLUME));
      if (settings.haptics) haptics.pulse(scaled(LEAST_INTENSITY), surface !== 'felt');
    },
  };
}
