import { z } from 'zod/v3';
import { MAX_BODIES, bodyKindsOf, BODY_KINDS } from '../dice/dieType';
import type { DieResult } from '../dice/result';
import type { Roll, RollOutcome } from '../dice/roll';
import { rollStartSchema } from '../history/format';
import { dieTypeSchema, idSchema, resultSchema, storedObject } from '../storage/schemas';
import { modelOf } from '../throw/dieModel';
import type { DiceThrow } from '../tray/thrower';

/** A face that a die came to rest on. */
export interface Landing {
  dieId: string;
  result: DieResult;
}

/** A roll with dice in the air. It is stored, so that a killed app finishes the same roll. */
export interface UnfinishedRoll {
  start: Omit<Roll, keyof RollOutcome>;
  /** From its earlier throws, oldest first. */
  landings: Landing[];
  inAir: DiceThrow;
}

/** No length, speed or spin in a real throw comes near this. */
const measure = z.number().min(-1000).max(1000);
const vector = z.object({ x: measure, y: measure, z: measure });
const pose = z.object({ position: vector, orientation: vector.extend({ w: measure }) });
const kind = z.enum(BODY_KINDS);

const bodySchema = z
  .object({ kind, release: pose.extend({ velocity: vector, spin: vector }), numbering: z.number() })
  .refine((body) => body.numbering in modelOf(body.kind).rotations);

const throwSchema = z
  .object({
    dice: z.array(z.object({ id: idSchema, type: dieTypeSchema })).min(1),
    plan: z.object({
      floor: z.object({ halfWidth: measure, halfDepth: measure }),
      bodies: z.array(bodySchema).max(MAX_BODIES),
      resting: z.array(z.object({ kind, pose })).max(MAX_BODIES).optional(),
    }),
  })
  .refine(
    ({ dice, plan }) =>
      dice.flatMap(({ type }) => bodyKindsOf(type)).join() ===
      plan.bodies.map((body) => body.kind).join(),
  );

export const unfinishedRollSchema = storedObject({
  start: rollStartSchema,
  landings: z.array(storedObject({ dieId: idSchema, result: resultSchema })),
  inAir: throwSchema,
});
