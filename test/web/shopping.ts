import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { newPhone, type TestSeller } from '../support/market';

export const itemPath = (seller: TestSeller, item: { id: string }) =>
  `/s/${seller.store.handle}/i/${item.id}`;

export const buyerDetails = () => ({
  buyerName: 'Test Buyer',
  buyerPhone: newPhone(),
  address: '1 Market Road, Kano',
});

export const withIds = <Row>(rows: Row[]) =>
  rows.map(row => ({ id: randomUUID(), ...row }));

export const drawJpeg = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: '#c2185b' } })
    .jpeg()
    .toBuffer();

export async function uploadPhoto(seller: TestSeller) {
  const type = { 'content-type': 'image/jpeg' };
  return (await seller.post('/api/photos', await drawJpeg(), type)).url;
}
