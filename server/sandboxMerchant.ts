import type { FastifyInstance } from 'fastify';
import { DEFAULT_PRICE } from './config';
import { sandboxGateway } from './gateways/sandbox';
import { createMerchant } from './merchant';

/**
 * The sandbox merchant at the root of a server that is not yet listening, for the caller to add
 * the web app to. Anyone who can reach it unlocks for nothing, so it must listen on loopback.
 */
export function createSandboxMerchant(databasePath: string): Promise<FastifyInstance> {
  return createMerchant({
    database: databasePath,
    createDatabase: true,
    gateway: sandboxGateway,
    price: DEFAULT_PRICE,
    // Every tab and test on this machine shares one address.
    requestsPerMinute: 6000,
    logger: { level: 'warn' },
  });
}
