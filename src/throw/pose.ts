import type { Body } from '../physics/body';
import { type Quat, quat } from '../physics/quaternion';
import { type Vec3, vec3 } from '../physics/vector';

/** Where a die is, as it is drawn and read: the orientation includes how its numbers lie. */
export interface Pose {
  position: Vec3;
  orientation: Quat;
}

/** The pose of an unnumbered solid. */
export function poseOf({ x, y, z, qx, qy, qz, qw }: Body): Pose {
  return { position: vec3(x, y, z), orientation: quat(qx, qy, qz, qw) };
}

/** A pose buffer holds x, y, z, qx, qy, qz, qw for each body in turn. */
export const POSE_SIZE = 7;

export type PoseBuffer = number[] | Float32Array | Float64Array;

export function createPoseBuffer(bodyCount: number): number[] {
  return Array<number>(bodyCount * POSE_SIZE).fill(0);
}

export function readPose(buffer: ArrayLike<number>, body: number): Pose {
  const at = body * POSE_SIZE;
  return {
    position: vec3(buffer[at], buffer[at + 1], buffer[at + 2]),
    orientation: quat(buffer[at + 3], buffer[at + 4], buffer[at + 5], buffer[at + 6]),
  };
}

export function writePose(buffer: PoseBuffer, body: number, { position, orientation }: Pose): void {
  const at = body * POSE_SIZE;
  buffer[at] = position.x;
  buffer[at + 1] = position.y;
  buffer[at + 2] = position.z;
  buffer[at + 3] = orientation.x;
  buffer[at + 4] = orientation.y;
  buffer[at + 5] = orientation.z;
  buffer[at + 6] = orientation.w;
}
