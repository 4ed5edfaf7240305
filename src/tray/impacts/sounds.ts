/**
 * How many recordings each kind of hit has. They double as the pool of players: a phone cannot
 * start a sound that is still playing.
 */
export const TAKES = { felt: 3, wall: 4, die: 4, coin: 3, tick: 4 } as const;

export type Voice = keyof typeof TAKES;

export const VOICES = Object.keys(TAKES) as Voice[];

/** The file in assets/sounds, without `.wav`. Takes count from 0. */
export const soundName = (voice: Voice, take: number): string => `${voice}-${take + 1}`;

export const SOUND_NAMES = VOICES.flatMap((voice) =>
  Array.from({ length: TAKES[voice] }, (_, take) => soundName(voice, take)),
);
