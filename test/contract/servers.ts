import { outboxReplySchema, syncPageSchema, type OutboxOp } from '@stockbed/domain';
import { afterAll, beforeAll, describe } from 'vitest';
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import type { Client } from '../support/client';
import { startTestServer } from '../support/server';

/** All that a contract test may ask of a server, beside its HTTP API. */
type ContractServer = Omit<ReturnType<typeof createMemoryServer>, 'app' | 'backUp'>;

const SERVERS: Record<string, () => ContractServer | Promise<ContractServer>> = {
  'the real server': startTestServer,
  'the in-memory server': createMemoryServer,
};

export function onBothServers(defineTests: (server: ContractServer) => void) {
  describe.each(Object.keys(SERVERS))('on %s', (name) => {
    // Filled before the first test, so that a run which skips them all starts no server.
    const server = {} as ContractServer;
    beforeAll(async () => void Object.assign(server, await SERVERS[name]()));
    afterAll(() => server.close());
    defineTests(server);
  });
}

/** Sends a batch, and holds the reply to its schema. */
export async function push(supplier: Client, ...ops: OutboxOp[]) {
  const { status, body } = await supplier.post('/outbox', { ops });
  const reply = outboxReplySchema.parse(body);
  return { status, ...reply, outcomes: reply.results.map(({ outcome }) => outcome) };
}

/** Pulls one page, and holds it to its schema. */
export const pull = async (supplier: Client, query: Record<string, string> = {}) =>
  syncPageSchema.parse((await supplier.get(`/sync?${new URLSearchParams(query)}`)).body);
