import type { BodyState } from '../physics/body';
import { fromFrame, rotate } from '../physics/quaternion';
import { MOTION } from '../physics/tuning';
import { type Vec3, normalize, reject, scale, vec3 } from '../physics/vector';
import type { Point } from './formation';
import { type NextWord, uniform, uniformOrientation } from './random';
import { COIN_TOSS, THROW } from './tuning';

/** Where one body leaves the hand, and how it is thrown on average. */
export interface Aim {
  position: Vec3;
  heading: Point;
  speed: number;
}

/** A die is bowled low with forward spin, so that it is rolling as soon as it lands. */
export function bowlDie(aim: Aim, next: NextWord): BodyState {
  const { position, heading } = aim;
  const { upward, leastTopspin, mostTopspin, sideSpin } = THROW;
  const topspin = uniform(next, leastTopspin, mostTopspin);
  return {
    position,
    orientation: uniformOrientation(next),
    velocity: velocityOf(heading, aim.speed, uniform(next, 0, upward), next),
    spin: vec3(
      uniform(next, -sideSpin, sideSpin) - topspin * heading.y,
      uniform(next, -sideSpin, sideSpin) + topspin * heading.x,
      uniform(next, -sideSpin, sideSpin),
    ),
  };
}

/** A coin is tossed high, turning end over end about the diameter that lies across the throw. */
export function tossCoin({ position, heading, speed }: Aim, next: NextWord): BodyState {
  const { peak, speedShare, leastSpin, mostSpin } = COIN_TOSS;
  const axis = vec3(-heading.y, heading.x, 0);
  const anyWay = uniformOrientation(next);
  const cap = normalize(reject(rotate(anyWay, vec3(0, 0, 1)), axis));
  const upward = Math.sqrt(2 * MOTION.gravity * (peak - position.z));
  return {
    position,
    orientation: fromFrame(cap, rotate(anyWay, vec3(0, 1, 0))),
    velocity: velocityOf(heading, speedShare * speed, upward, next),
    spin: scale(axis, uniform(next, leastSpin, mostSpin)),
  };
}

function velocityOf(heading: Point, speed: number, upward: number, next: NextWord): Vec3 {
  const { speedSpread, fan } = THROW;
  const ahead = speed * uniform(next, 1 - speedSpread, 1 + speedSpread);
  const aside = speed * uniform(next, -fan, fan);
  return vec3(ahead * heading.x - aside * heading.y, ahead * heading.y + aside * heading.x, upward);
}
