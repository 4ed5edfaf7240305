// Every constant of a throw. Lengths are in die widths, times in seconds and angles in radians.
// Judge a change with `npm run filmstrip` and `npm run bench -- quality --quick`.

export const PICK_UP_SECONDS = 0.2;

/** A throw has settled when every die has been quiet for this long. */
export const QUIET_SECONDS = 0.3;

/** How long a stopped die takes to show its result. It fits inside the quiet time. */
export const SETTLE_SECONDS = 0.15;

/** Counted from the tap, so it includes the pick-up and every nudge. */
export const CAP_SECONDS = 4;

export const THROW = {
  /** Between dice in the hand. The widest die fits in this however it is turned. */
  spacing: 1.42,
  /** Two dice trade places in the hand only for a gain above this, so that the trading ends. */
  worthSwapping: 0.01,
  /** The least height at release, and the most that is added to it. */
  lowest: 0.8,
  heightSpread: 0.3,
  /** The lowest height at which any die, however it is turned, passes over one that lies flat. */
  aboveResting: 1.75,
  /** About how far a die flies before it first lands. */
  flight: 2.5,
  /** The mean speed at release on floors of these lengths, in proportion between: see `speedOn`. */
  shortFloor: { length: 5.5, speed: 16 },
  longFloor: { length: 11, speed: 9 },
  /** A die goes this much faster for each width that it is ahead in the hand, so they spread out. */
  lead: 2,
  /** Each die's speed differs from that by up to this share ahead, and this share sideways. */
  speedSpread: 0.2,
  fan: 0.2,
  /** The most upward speed at release. */
  upward: 3,
  /** The range of forward spin, and the most that is added about each axis. */
  leastTopspin: 22,
  mostTopspin: 25,
  sideSpin: 8,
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

export const COIN_TOSS = {
  /** The height that its centre rises to. Its rim then just clears the ceiling. */
  peak: 2.4,
  /** Its speed across the felt, as a share of a die's. */
  speedShare: 0.3,
  leastSpin: 22,
  mostSpin: 26,
};

export const NUDGE = {
  /** A centre this far above its flat height is propped up: by 7° on a d20, less on the rest. */
  lift: 0.02,
  /** A leaning die is stuck while it is under both of these, and sinks more slowly than the third. */
  stuckSpeed: 2,
  stuckSpin: 4,
  sinkingSpeed: 0.1,
  /** The tray is knocked when a die has been stuck for this long. */
  patience: 0.15,
  /** The same knock moves every die that has been stuck for this long. */
  nearlyStuck: 0.1,
  /** The least time between knocks. */
  interval: 0.25,
  /** No knock comes later than this after the tap, so every die is down again before the cap. */
  deadline: 3.2,
  /** A die that is still stuck after this many low hops gets a high one. */
  lowHops: 2,
};

export const CLEARING = {
  /** Free felt is looked for on rings of growing radius, from the first to the last. */
  firstRing: 0.2,
  lastRing: 8,
  ringGrowth: 1.25,
  /** The distance that is wanted from every other die, in sums of the two bounding radii. */
  roomForLowHop: 1,
  roomForHighHop: 1.3,
};

export const HOP = {
  /** A low hop's height, and what is added for each width that it goes. */
  leastRise: 0.02,
  risePerWidth: 0.1,
  /** The share of the way that is flown. The die slides the rest. */
  flown: 0.9,
  /** The height that a high hop takes a die's centre to, and the one above which it crosses. */
  highPeak: 2.3,
  aboveDice: 1.4,
};

export const IMPACT = {
  /** A contact that closes more slowly is silent. Resting weight does not close at all. */
  audibleSpeed: 1,
  /** The impulses that have strength 0 and strength 1. */
  faintest: 0.3,
  hardest: 14,
  /** The impulse that a knock on the tray sounds like. */
  knock: 10,
  /** The same for each half turn of a wobbling coin, per width that its centre is above the felt. */
  wobblePerHeight: 12,
  /** More than can be heard in one frame. Past it, the weakest give way. */
  maxPerFrame: 16,
};
