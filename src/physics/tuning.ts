// Every constant of the solver. Lengths are in die widths, times in seconds and angles in radians.
// Modules unpack these groups once at load, since Metro turns each use of an import into a call.

export const STEPS_PER_SECOND = 120;

export const MOTION = {
  /** One step's duration. */
  dt: 1 / STEPS_PER_SECOND,
  /** Real gravity is 490 here, which is too fast to follow on a screen. */
  gravity: 190,
  /** Half a radian a step. Any faster, a corner could swing deep into a neighbour unseen. */
  maxSpin: 45,
};

export interface Surface {
  name: 'felt' | 'wall' | 'die';
  friction: number;
  restitution: number;
}

export interface Felt extends Surface {
  /** The share of its spin that a touching body loses each second, as the pile gives way. */
  drag: number;
}

/** Grippy felt turns sliding into tumbling. Slippery walls and dice give a leaning die no hold. */
export const SURFACES = {
  felt: { name: 'felt', friction: 0.22, restitution: 0.764, drag: 2 },
  feltUnderCoin: { name: 'felt', friction: 0.481, restitution: 0.672, drag: 10.2 },
  wall: { name: 'wall', friction: 0.02, restitution: 0.9 },
  die: { name: 'die', friction: 0.03, restitution: 0.88 },
} satisfies Record<string, Surface | Felt>;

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
  /** Room in the pool of contacts. A coin flat in a corner has about 20, most dice 3 or fewer. */
  contactsPerBody: 12,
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
  tumblingTolerance: 0.12,
  /** Slower hits do not bounce, or a die would chatter for ever. */
  bounceSpeed: 4.47,
};

export const REST = {
  /** Under both of these a die is quiet: it moves less than a pixel or so in a step. */
  quietSpeed: 0.25,
  quietSpin: 0.6,
  /** A die whose centre is within this of its lowest possible height lies flat on the felt. */
  flatLift: 0.003,
  /** A flat die that has been quiet for this many steps stays put until something touches it. */
  stepsToSleep: 2,
  /** Being pushed out of a deeper overlap than this counts as moving. */
  restingOverlap: 0.012,
};
