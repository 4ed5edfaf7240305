import type { Voice } from '../../src/tray/impacts/sounds';

/** One way in which a struck body rings. */
export interface Mode {
  hertz: number;
  /** Time for its amplitude to fall to 1/e. */
  decayMs: number;
  level: number;
}

export interface Recipe {
  lengthMs: number;
  /** How long the two bodies touch. A soft contact is long, and so excites no high modes. */
  contactMs: number;
  /** The scuff of the surfaces: noise in a broad band about `hertz`. */
  scuff: Mode;
  modes: Mode[];
  /** The loudest sample, as a share of full scale. It sets the voices' balance. */
  peak: number;
}

const mode = (hertz: number, decayMs: number, level: number): Mode => ({ hertz, decayMs, level });

export const RECIPES: Record<Voice, Recipe> = {
  // The tray's board, damped by cloth. A phone's speaker gives little under 400 Hz, so the thud
  // keeps some modes above that.
  felt: {
    lengthMs: 85,
    contactMs: 0.9,
    scuff: mode(1100, 7, 0.55),
    modes: [mode(210, 15, 0.7), mode(370, 12, 0.9), mode(560, 9, 1), mode(830, 6, 0.9)],
    peak: 0.7,
  },
  // A wooden rim: a knock with a short, hollow ring.
  wall: {
    lengthMs: 100,
    contactMs: 0.3,
    scuff: mode(2400, 3, 0.6),
    modes: [
      mode(520, 14, 0.45),
      mode(980, 13, 0.8),
      mode(1530, 10, 1),
      mode(2240, 7, 0.8),
      mode(3300, 4, 0.6),
    ],
    peak: 0.8,
  },
  // Resin on resin: the briefest contact, and a bright click.
  die: {
    lengthMs: 70,
    contactMs: 0.08,
    scuff: mode(5200, 2.5, 0.9),
    modes: [mode(2500, 7, 0.55), mode(3700, 6, 1), mode(5300, 4, 0.8), mode(7400, 3, 0.6)],
    peak: 0.7,
  },
  // A free disc rings at 1, 1.73, 2.33 and 3.9 times its lowest mode. The close pair beats, as a
  // coin that is not quite round does.
  coin: {
    lengthMs: 220,
    contactMs: 0.07,
    scuff: mode(4000, 2, 0.7),
    modes: [
      mode(3150, 52, 0.7),
      mode(3172, 48, 0.5),
      mode(5450, 38, 0.8),
      mode(7340, 30, 0.7),
      mode(12290, 16, 0.4),
    ],
    peak: 0.55,
  },
  // A die tipping onto its next face: too light to move the board, so it is short and dry.
  tick: {
    lengthMs: 45,
    contactMs: 0.4,
    scuff: mode(1900, 3, 0.7),
    modes: [mode(760, 6, 0.7), mode(1180, 5, 1), mode(1750, 4, 0.9), mode(2600, 2.5, 0.5)],
    peak: 0.7,
  },
};
