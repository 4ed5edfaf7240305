import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod/v3';
import type { Refusal } from '../contract/api';
import { CODE_RATE } from '../contract/recoveryCode';

const CAUSES = {
  unknown_order: [404, 'This install has no such order'],
  unknown_code: [404, 'No purchase has this recovery code'],
  code_used_up: [
    409,
    `This recovery code has unlocked ${CODE_RATE.installs} installs in ${CODE_RATE.days} days`,
  ],
  code_refunded: [410, 'The purchase with this recovery code was refunded'],
  bad_signature: [401, 'The HMAC signature is missing or wrong'],
} as const satisfies Record<Refusal | 'bad_signature', readonly [number, string]>;

/** A well-formed request that the merchant turns down. */
export class RefusedRequest extends Error {
  readonly statusCode: number;

  constructor(readonly code: keyof typeof CAUSES) {
    super(CAUSES[code][1]);
    this.statusCode = CAUSES[code][0];
  }
}

export function describeIssues({ issues }: ZodError, separator: string): string {
  return issues
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
    .join(separator);
}

/** What to tell the caller. The merchant's own faults are logged here, and their cause is not told. */
export function explain(error: FastifyError, request: FastifyRequest) {
  if (error instanceof ZodError) {
    return { status: 400, error: 'bad_request', message: describeIssues(error, '; ') };
  }
  const { statusCode: status = 500, message } = error;
  if (status < 500) {
    const general = status === 429 ? 'rate_limited' : 'bad_request';
    return { status, error: error instanceof RefusedRequest ? error.code : general, message };
  }
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  return { status: 500, error: 'server_error', message: 'The merchant failed; try again' };
}

/** Every error of the API leaves as `{error, message}`. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, ...body } = explain(error, request);
  return reply.code(status).send(body);
}
