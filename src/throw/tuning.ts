// Every constant of a roll. Lengths are in die widths, times in seconds and angles in radians.

export const PICK_UP_SECONDS = 0.2;

/** A roll has settled when every die has been quiet for this long. */
export const QUIET_SECONDS = 0.3;

/** Counted from the tap, so it includes the pick-up and every nudge. */
export const CAP_SECONDS = 4;

export const THROW = {
  /** Between dice in the hand. The widest die fits in this however it is turned. */
  spacing: 1.42,
  /** Two dice trade places in the hand only for a gain above this, so that the trading ends. */
  worthSwapping: 0.01,
  /** The range of heights at release. */
  lowest: 1.4,
  highest: 2.1,
  /** The lowest height at which any die, however it is turned, passes over one that lies flat. */
  aboveResting: 1.75,
  /** About how far a die flies before it first lands. */
  flight: 2.5,
  /** The mean speed at release. */
  speed: 26,
  /** A die goes this much faster for each width that it is ahead in the hand, so they spread out. */
  lead: 4.6,
  /** Each die's speed differs from that by up to this share ahead, and this share sideways. */
  speedSpread: 0.445,
  fan: 0.287,
  /** The most upward or downward speed at release. */
  toss: 3.37,
  /** The most forward spin, and the most that is added about each axis. */
  topspin: 41.7,
  wobble: 27.2,
  /** The sine of the widest angle between an ordinary throw and the floor's length. */
  askew: 0.35,
  /** A floor wider than this, over its depth, is thrown across from the side. */
  wideAspect: 1.3,
  /** The speeds of the slowest and fastest flicks, as shares of an ordinary throw's. */
  weakest: 0.5,
  strongest: 1.35,
  /** In view widths a second. A faster swipe throws no harder. */
  fastestFlick: 6,
};

export const NUDGE = {
  /** A centre this far above its flat height is propped up: by 7° on a d20, less on the rest. */
  lift: 0.02,
  /** A propped die that stays under both of these for `patience` will not come down by itself. */
  stuckSpeed: 3.07,
  stuckSpin: 5.53,
  patience: 0.052,
  /** No nudge comes later than this after the tap, so every die is down again before the cap. */
  deadline: 3.2,
  /** A die that touches nothing may still topple by itself, so it is given longer. */
  patienceAlone: 0.407,
  /** A clearing is looked for on rings of growing radius, from the first to the last. */
  firstRing: 0.297,
  lastRing: 6,
  ringGrowth: 1.25,
  /** The share of two dice's bounding radii that counts as room enough between them. */
  room: 0.999,
  /** A hop's height, and what is added for each width that it goes. */
  hopRise: 0.1,
  hopRisePerWidth: 0.0318,
  /** Each hop of a die is this much higher than its last, until it would clear a resting die. */
  risePerRetry: 0.3,
  highestRise: 1.2,
  /** The share of the way that is flown. The die tumbles the rest. */
  flown: 0.897,
};

export const IMPACT = {
  /** A contact that closes more slowly is silent. Resting weight does not close at all. */
  audibleSpeed: 3,
  /** The impulses that have strength 0 and strength 1. */
  faintest: 1,
  hardest: 24,
  /** More than can be heard in one frame. Past it, the weakest give way. */
  maxPerFrame: 16,
};
