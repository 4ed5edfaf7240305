import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod/v3';
import type { Refusal } from '../contract/api';
import { CODE_INSTALLS } from '../contract/recoveryCode';

const CAUSES = {
  unknown_order: [404, 'This install has no such order'],
  unknown_code: [404, 'No purchase has this recovery code'],
  code_used_up: [409, `This recovery code has unlocked ${CODE_INSTALLS} installs already`],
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

/** Every error leaves as `{error, message}`. Only the merchant's own faults are logged. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ZodError) {
    return reply.code(400).send({ error: 'bad_request', message: describeIssues(error, '; ') });
  }
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    const general = statusCode === 429 ? 'rate_limited' : 'bad_request';
    const code = error instanceof RefusedRequest ? error.code : general;
    return reply.code(statusCode).send({ error: code, message });
  }
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
  return reply.code(500).send({ error: 'server_error', message: 'The merchant failed; try again' });
}
