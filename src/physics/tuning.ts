// Every constant of the solver. Lengths are in die widths, times in seconds and angles in radians.
// Judge a change with `npm run filmstrip` and `npm run bench -- quality --quick`.
// Modules unpack these groups once at load, since Metro turns each use of an import into a call.

export const STEPS_PER_SECOND = 60;

export const MOTION = {
  /** One step's duration. */
  dt: 1 / STEPS_PER_SECOND,
  /** Real gravity is 490 here, which is too fast to follow on a screen. */
  gravity: 75,
  /** 25° a step. Much faster, a d20 would seem to turn backwards on a 60 Hz screen. */
  maxSpin: 26,
};

export interface Surface {
  name: 'felt' | 'wall' | 'die';
  friction: number;
  restitution: number;
  /** Slower hits do not bounce, or a die would chatter for ever. */
  bounceSpeed: number;
}

export interface Felt extends Surface {
  /** The share of its spin about the vertical that a touching body loses each second. */
  twistDrag: number;
}

/** Grippy felt turns sliding into tumbling. Slippery walls and dice give a leaning die no hold. */
export const SURFACES = {
  felt: { name: 'felt', friction: 2, restitution: 0.25, bounceSpeed: 6, twistDrag: 4 },
  feltUnderCoin: { name: 'felt', friction: 0.5, restitution: 0.25, bounceSpeed: 5, twistDrag: 3 },
  wall: { name: 'wall', friction: 0.02, restitution: 0.9, bounceSpeed: 1 },
  die: { name: 'die', friction: 0.03, restitution: 0.85, bounceSpeed: 2 },
} satisfies Record<string, Surface | Felt>;

/** How a die rolls on over its edges: see `rollOverEdge`. */
export const ROLLING = {
  /** A corner that meets the felt faster than this hits it. A slower one rests or slides on it. */
  hitSpeed: 0.5,
  /**
   * The first hit takes this share of a die's rolling energy, the second twice as much, and so on.
   * So a d4 gets going, and a d20 does not roll on for ever.
   */
  lossPerHit: 0.02,
  /** It needs this many times the energy that would lift it from a face onto a corner. */
  leastClimb: 1,
  /** A die that lands flat stops dead. What little motion it has left is multiplied by at most this. */
  mostSpeedUp: 3,
};

/** How a coin rings down: see `wobble`. */
export const WOBBLE = {
  /** The sines of the tilts between which it wobbles, and how much that sine falls each second. */
  steepest: 0.6,
  flattest: 0.025,
  sinkRate: 1.2,
  /** The tangent of half of the most that it swings round in a step, so that it does not strobe. */
  mostTurn: 0.5,
  /** The share of its speed across the felt that it keeps in each step. */
  keptSpeed: 0.9,
};

/**
 * Felt that grips well enough to tumble a die would also hold it up against a wall or another die,
 * like the foot of a ladder. So the felt lets go of a die that leans, and it slides down flat.
 */
export const LEAN = {
  /** A die that touches a wall or another die while slower than this is leaning on it. */
  speed: 4,
  /** The felt's friction under it, and for how many steps after the touch. */
  friction: 0.05,
  steps: 8,
};

export const COLLISION = {
  /** A point gets a contact when the next step would bring it this near to a surface. */
  margin: 0.015,
  /** Dice may overlap this much, so that a touch does not come and go from step to step. */
  slop: 0.004,
  /** Undoing a deeper overlap can push a die into another, so everything is parted again. */
  deepOverlap: 0.1,
  maxPasses: 6,
  /** The portal search ends when it is this near to the surface that it is looking for. */
  portalTolerance: 1e-4,
  /** Far more than any pair of dice needs. It only ends a search that rounding made circular. */
  maxPortalSteps: 24,
  /** Room in the pool of contacts. A coin flat against a wall has 12, and most dice none. */
  contactsPerBody: 6,
  spareContacts: 12,
};

export const SOLVER = {
  /** Sweeps over the contacts before moving, and again for the bounce. */
  maxSweeps: 8,
  maxBounceSweeps: 2,
  /** A body's contacts are left alone once no impulse on it changes by more than this. */
  impulseTolerance: 0.03,
  /**
   * Only a die that is coming to rest needs that precision. Above `tumblingSpeed`, which is more
   * than an error could ever keep up, this share of its speed is near enough.
   */
  tumblingSpeed: 2,
  tumblingTolerance: 0.1,
};

export const REST = {
  /** Under both of these a die is quiet: it moves less than a pixel or so in a step. */
  quietSpeed: 0.25,
  quietSpin: 0.6,
  /** A die whose centre is within this of its lowest possible height lies flat on the felt. */
  flatLift: 0.003,
  /** A flat die that has been quiet for this many steps stays put until something touches it. */
  stepsToSleep: 1,
  /** Being pushed out of a deeper overlap than this counts as moving. */
  restingOverlap: 0.012,
};
