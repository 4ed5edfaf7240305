export interface SoundPlayer {
  /** `name` is one of SOUND_NAMES, and `volume` an amplitude from 0 to 1. */
  play(name: string, volume: number): void;
}

export interface HapticsPlayer {
  /** `intensity` runs from 0 to 1. A hard pulse is a click, and the other kind a thud. */
  pulse(intensity: number, hard: boolean): void;
}
