import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/connection';
import type { Gateways } from './gateways';
import type { RateLimits } from './http/rateLimits';
import type { Sockets } from './realtime';

export interface Clock {
  now(): Date;
}

export interface Settings {
  databaseUrl: string;
  /** Where buyers reach this server, without a trailing slash. */
  publicUrl: string;
  /** Signs cookies and links, keys code hashes and encrypts channel tokens. */
  secret: string;
  feeBasisPoints: number;
  reviewerEmails: string[];
  /** Where sellers and buyers write for help. */
  supportEmail: string;
  /** Gives the processor an address for a buyer who gave none. */
  buyerEmailDomain: string;
  /** How many proxies stand between the internet and this server. */
  proxyHops: number;
  logLevel: string;
  rateLimits: RateLimits;
  /** The arguments with which Node runs `workbookReader.ts`. */
  workbookReader: string[];
}

/** Everything an operation needs from outside itself. */
export interface Context {
  db: Db;
  clock: Clock;
  settings: Settings;
  gateways: Gateways;
  sockets: Sockets;
  log: FastifyBaseLogger;
}
