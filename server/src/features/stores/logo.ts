import type { Context } from '../../context';
import { photoIdsOf } from '../photos';

export async function logoIdOf(
  ctx: Context,
  sellerId: string,
  logoUrl: string | null | undefined,
): Promise<string | null> {
  const urls = logoUrl ? [logoUrl] : [];
  const [id] = await photoIdsOf(ctx, urls, { sellerId }, 'logoUrl');
  return id ?? null;
}
