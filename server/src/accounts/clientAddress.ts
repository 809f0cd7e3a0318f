import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { ServerParts } from '../context';

/** One IPv6 subscriber holds a whole /64, so it counts as one address. */
function subscriberOf(address: string): string {
  const ip = ipaddr.process(address);
  return ip instanceof ipaddr.IPv6 ? ip.parts.slice(0, 4).join(':') : ip.toString();
}

/** Who is calling. Of X-Forwarded-For it believes only what the operator's own proxies added. */
function clientAddress(c: Context, trustedProxies: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded.map((hop) => hop.trim()), getConnInfo(c).remote.address ?? ''];
  const client = hops.slice(-1 - trustedProxies).find((hop) => ipaddr.isValid(hop));
  // A socket that has already closed has no address.
  return client ? subscriberOf(client) : 'gone';
}

/** Gives a function that adds the caller's address to a sign-in, by which its attempts count. */
export function addressReader({ settings: { trustedProxies }, log }: ServerParts) {
  let hasWarned = false;
  return <Fields>(c: Context, fields: Fields) => {
    if (trustedProxies === 0 && c.req.header('X-Forwarded-For') && !hasWarned) {
      hasWarned = true;
      log.warn('A sign-in came through a proxy. Until TRUSTED_PROXIES is set, all share one limit');
    }
    return { ...fields, address: clientAddress(c, trustedProxies) };
  };
}
