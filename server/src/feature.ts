import type { Handshake } from '@rumfa/contract';
import type { Context } from './context';
import type { JobHandler } from './db/jobs';
import type { Routes } from './http/app';

/**
 * Acts on rows whose deadline has passed by the context's clock. Every server
 * process runs every sweep, so a sweep must claim each row that it acts on.
 */
export interface Sweep {
  name: string;
  everySeconds: number;
  /** Handles one batch and says how many rows it moved; runs again until 0. */
  run(ctx: Context): Promise<number>;
}

export interface Feature {
  /** Routes that anyone may call, or that check a token of their own. */
  routes?(app: Routes, ctx: Context): void | Promise<void>;
  /** Routes behind a seller's sign-in. */
  sellerRoutes?(app: Routes, ctx: Context): void | Promise<void>;
  /** The socket rooms that a handshake proves a right to. */
  rooms?(ctx: Context, handshake: Handshake): Promise<string[]>;
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  /** Runs at shutdown, after the last request and before the database closes. */
  close?(ctx: Context): Promise<void>;
}
