import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Matches `192.0.2.1:5678` and `[2001:db8::1]:5678`, as some proxies write them in X-Forwarded-For. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Returns the subject of per-address rate limits. An IPv6 subscriber has a whole /64, which counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  const text = request.ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(text)) return text;
  const address = ipaddr.process(text);
  return String(address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${text}/64`));
}
