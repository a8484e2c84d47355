import type { LookupAddress, LookupAllOptions } from 'node:dns';
import { BlockList, isIP, type LookupFunction } from 'node:net';

// An admin chooses the EOC address, so it must not let them reach the provider's own network.

function buildBlockList(subnets: string[], family: 'ipv4' | 'ipv6'): BlockList {
  const blockList = new BlockList();
  for (const subnet of subnets) {
    const [address = '', prefixLength] = subnet.split('/');
    blockList.addSubnet(address, Number(prefixLength), family);
  }
  return blockList;
}

/** IANA's special-purpose IPv4 ranges, with multicast and the reserved block. */
const RESERVED_IPV4 = buildBlockList(
  [
    '0.0.0.0/8',
    '10.0.0.0/8',
    '100.64.0.0/10',
    '127.0.0.0/8',
    '169.254.0.0/16',
    '172.16.0.0/12',
    '192.0.0.0/24',
    '192.0.2.0/24',
    '192.88.99.0/24',
    '192.168.0.0/16',
    '198.18.0.0/15',
    '198.51.100.0/24',
    '203.0.113.0/24',
    '224.0.0.0/3',
  ],
  'ipv4',
);
const GLOBAL_IPV6 = buildBlockList(['2000::/3'], 'ipv6');
/** Protocol assignments, documentation and 6to4, which can embed a private IPv4 address. */
const RESERVED_IPV6 = buildBlockList(
  ['2001::/23', '2001:db8::/32', '2002::/16', '3fff::/20'],
  'ipv6',
);

function isPublicAddress(address: string): boolean {
  if (isIP(address) === 4) return !RESERVED_IPV4.check(address, 'ipv4');
  return GLOBAL_IPV6.check(address, 'ipv6') && !RESERVED_IPV6.check(address, 'ipv6');
}

/** Returns why `url` is refused, or null. Host names are checked again when they are resolved. */
export function findUrlProblem(url: URL, allowedOrigins: string[]): string | null {
  if (url.username !== '' || url.password !== '')
    return 'url must not hold a user name or password';
  if (allowedOrigins.includes(url.origin)) return null;
  if (url.protocol !== 'https:') return `url must use https:, received ${url.protocol}`;
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const isPrivate = isIP(host) === 0 ? /(^|\.)localhost\.?$/.test(host) : !isPublicAddress(host);
  return isPrivate ? `url must name a public host, received ${host}` : null;
}

export class PrivateAddressError extends Error {
  override readonly name = 'PrivateAddressError';
}

type Resolver = (hostname: string, options: LookupAllOptions) => Promise<LookupAddress[]>;

/** Checks the very addresses that the socket connects to, which defeats DNS rebinding. */
export function createPublicLookup(resolveHost: Resolver): LookupFunction {
  return (hostname, options, callback) => {
    resolveHost(hostname, { ...options, all: true }).then(
      (addresses) => {
        const [first] = addresses;
        if (!first || !addresses.every(({ address }) => isPublicAddress(address))) {
          callback(
            new PrivateAddressError(`${hostname} must resolve to public addresses only`),
            [],
          );
        } else if (options.all) callback(null, addresses);
        else callback(null, first.address, first.family);
      },
      (error: unknown) => callback(error instanceof Error ? error : new Error(String(error)), []),
    );
  };
}
