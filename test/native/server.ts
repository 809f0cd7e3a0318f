import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { answerNativeRequests } from './network';

/**
 * Puts the in-memory server behind the native network layer. `routes` answer paths that it lacks,
 * and whatever is put in `feeds` comes with every pull.
 */
export function connectServer(routes = {}) {
  const server = createMemoryServer();
  const feeds = { notifications: [], requests: [] };

  const calls = answerNativeRequests(async (reply, { url, method, headers, body }) => {
    const own = Object.keys(routes).find((path) => url.includes(path));
    if (own) return routes[own](reply);
    if (url.endsWith('/events')) return reply.stream();
    const response = await server.app.fetch(new Request(url, { method, headers, body }));
    if (url.includes('/sync')) return reply.json({ ...(await response.json()), ...feeds });
    reply.text(await response.text(), 'application/json', response.status);
  });

  /** Sends an op as another phone would, and gives the record that it made. */
  async function apply({ accessToken }, op) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const init = { method: 'POST', headers, body: JSON.stringify({ ops: [op] }) };
    const response = await server.app.fetch(new Request(`${server.url}/outbox`, init));
    return (await response.json()).results[0].record;
  }

  return { ...server, feeds, calls, apply };
}

export const approvalOf = ({ id, supplierId, commonName }) => ({
  id,
  supplierId,
  type: 'listing_approved',
  refId: id,
  title: '',
  body: '',
  facts: { listingId: id, plantName: commonName },
  read: false,
  createdAt: new Date().toISOString(),
});
