import sharp from 'sharp';
import type { Market } from '../support/market';

export function plain(width = 64, height = 64, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function upload(
  client: Pick<Market['anyone'], 'post'>,
  path = '/api/photos',
  bytes?: Buffer,
) {
  const body = bytes ?? (await plain().jpeg().toBuffer());
  return (await client.post(path, body, { 'content-type': 'image/jpeg' }))
    .url as string;
}

export async function statusOf(url: string) {
  return (await fetch(url, { method: 'HEAD' })).status;
}
