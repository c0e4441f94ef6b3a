import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { signInFirst } from '../../http/refusal';

export const accountsFeature: Feature = {};

export async function requireSeller(
  _ctx: Context,
  _request: FastifyRequest,
): Promise<void> {
  throw signInFirst();
}
