import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { getRequestListener } from '@hono/node-server';

const DRAIN_LIMIT_MS = 20_000;
const IDLE_SWEEP_MS = 50;
/** Longer than the minute for which proxies commonly reuse a connection. */
const KEEP_ALIVE_MS = 75_000;
/** A full-size photo on a weak signal takes longer than Node's five minutes. */
const REQUEST_LIMIT_MS = 15 * 60_000;

export interface Listener {
  port: number;
  /** Stops taking connections, and resolves once the requests under way are answered. */
  drain(): Promise<void>;
}

/** Serves `fetch`: the server's own, or that of an app that wraps it. Port 0 takes a free one. */
export async function listen(
  fetch: Parameters<typeof getRequestListener>[0],
  { host, port }: { host: string; port: number },
): Promise<Listener> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_LIMIT_MS },
    getRequestListener(fetch),
  );
  const sockets = new Set<Socket>();
  server.on('connection', (socket) =>
    sockets.add(socket.once('close', () => sockets.delete(socket))),
  );

  function closeIdle() {
    server.closeIdleConnections();
    // Node does not count as idle a connection that was opened ahead of need and never used.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      // `close` ends only the connections that are idle at that moment.
      const sweep = setInterval(closeIdle, IDLE_SWEEP_MS);
      const limit = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(limit);
    },
  };
}
