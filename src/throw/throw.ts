import type { BodyKind } from '../dice/dieType';
import type { BodyState } from '../physics/body';
import { vec3 } from '../physics/vector';
import { modelOf } from './dieModel';
import type { Floor } from './floor';
import { type Point, releaseSpots } from './formation';
import type { Pose } from './pose';
import { type NextWord, type RandomSource, uniform, uniformIndex, wordsFrom } from './random';
import { bowlDie, tossCoin } from './release';
import { THROW } from './tuning';

/** A body that is not thrown. It never moves, and thrown bodies bounce off it. */
export interface RestingBody {
  kind: BodyKind;
  pose: Pose;
}

export interface ThrowRequest {
  /** `from` is where a body lies now. Without it, the body starts in the hand. */
  bodies: readonly { kind: BodyKind; from?: Pose }[];
  resting?: readonly RestingBody[];
  floor: Floor;
  /** A swipe's velocity, in view widths a second. */
  flick?: Point;
}

export interface ThrownBody {
  kind: BodyKind;
  from?: Pose;
  /** The unnumbered solid as it leaves the hand. */
  release: BodyState;
  /** How the numbers lie on the solid, as an index into its rotation group. Physics never sees it. */
  numbering: number;
}

/** Plain data that fixes a whole throw: every replay of it gives the same poses and result. */
export interface Throw {
  floor: Floor;
  bodies: ThrownBody[];
  resting?: RestingBody[];
}

/** Draws all of a throw's randomness. */
export function planThrow(request: ThrowRequest, random: RandomSource): Throw {
  const { bodies, resting = [], floor, flick } = request;
  const next = wordsFrom(random);
  const { heading, strength } = aimOf(flick) ?? { heading: lengthwise(floor, next), strength: 1 };
  const speed = strength * speedOn(floor);
  const spots = releaseSpots(
    floor,
    heading,
    bodies.map(({ from }) => from?.position),
    resting.map(({ pose }) => pose.position),
  );
  const along = ({ x, y }: Point) => x * heading.x + y * heading.y;
  const middle = spots.reduce((sum, spot) => sum + along(spot), 0) / spots.length;
  const lowest = resting.length > 0 ? THROW.aboveResting : THROW.lowest;
  return {
    floor: { halfWidth: floor.halfWidth, halfDepth: floor.halfDepth },
    bodies: bodies.map(({ kind, from }, index) => {
      const spot = spots[index]!;
      const aim = {
        position: vec3(spot.x, spot.y, uniform(next, lowest, lowest + THROW.heightSpread)),
        heading,
        speed: speed + THROW.lead * (along(spot) - middle),
      };
      return {
        kind,
        ...(from && { from }),
        release: kind === 'd2' ? tossCoin(aim, next) : bowlDie(aim, next),
        numbering: uniformIndex(next, modelOf(kind).rotations.length),
      };
    }),
    ...(resting.length > 0 && { resting: resting.map(({ kind, pose }) => ({ kind, pose })) }),
  };
}

/**
 * On a short floor, dice are thrown hard enough to come back off the far wall. On a long one they
 * would only just reach it and gather there, so they are thrown to stop short of it.
 */
function speedOn({ halfWidth, halfDepth }: Floor): number {
  const { shortFloor: short, longFloor: long } = THROW;
  const share = (2 * Math.max(halfWidth, halfDepth) - short.length) / (long.length - short.length);
  return short.speed + (long.speed - short.speed) * Math.max(0, Math.min(1, share));
}

/** A swipe that goes nowhere, or whose speed could not be measured, is an ordinary throw. */
function aimOf(flick: Point | undefined): { heading: Point; strength: number } | undefined {
  const speed = flick ? Math.sqrt(flick.x * flick.x + flick.y * flick.y) : 0;
  if (!flick || speed === 0 || !Number.isFinite(speed)) return undefined;
  const { weakest, strongest, fastestFlick } = THROW;
  return {
    heading: { x: flick.x / speed, y: flick.y / speed },
    strength: weakest + (strongest - weakest) * Math.min(1, speed / fastestFlick),
  };
}

/** Away from the player, or from either end of a wide floor, and a little askew. */
function lengthwise({ halfWidth, halfDepth }: Floor, next: NextWord): Point {
  const askew = uniform(next, -THROW.askew, THROW.askew);
  const ahead = Math.sqrt(1 - askew * askew);
  if (halfWidth <= halfDepth * THROW.wideAspect) return { x: askew, y: ahead };
  return { x: uniformIndex(next, 2) ? ahead : -ahead, y: askew };
}
