import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, expectAccessible, phoneOf, test } from './fixtures';
import { button } from './support/locators';

const LOGO = { r: 0, g: 128, b: 128 };

async function pixelsOf(png: Buffer, width: number) {
  const { data, info } = await sharp(png)
    .resize(width)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8ClampedArray(data), width, height: info.height };
}

async function scan(png: Buffer, widthSeen: number) {
  const { data, width, height } = await pixelsOf(png, widthSeen);
  return jsQR(data, width, height)?.data;
}

async function showsLogo(png: Buffer) {
  const { data } = await pixelsOf(png, 100);
  return data.some(
    (_byte, at) =>
      at % 4 === 0 &&
      Object.values(LOGO).every(
        (level, channel) => Math.abs(data[at + channel] - level) < 8,
      ),
  );
}

test('the saved QR image is fit to print and scans as the store link', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller({
    name: 'Aṣọ Òkè, Ankara and Lace Wholesale Warehouse of Ƙofar Wambai',
    handle: 'aso-oke-ankara-lace-wholesale1',
  });
  const logo = await sharp({
    create: { width: 400, height: 400, channels: 3, background: LOGO },
  })
    .png()
    .toBuffer();
  const { url: logoUrl } = await seller.post('/api/photos', logo, {
    'content-type': 'image/png',
  });
  await seller.patch('/api/store', { logoUrl });
  const page = await openApp(seller);
  const phone = phoneOf(page);
  await button(page, 'Share').click();

  await phone.deny('photos');
  await button(page, 'Save QR').click();
  await expect(page.getByRole('dialog')).toContainText('Photo access is off');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Settings' })
    .click();
  expect(await phone.log()).toMatchObject({
    savedImages: [],
    opened: ['app-settings:'],
  });

  await phone.allow('photos');
  await button(page, 'Save QR').click();
  await expect(page.getByText('Saved to your photos')).toBeVisible();
  const [saved] = (await phone.log()).savedImages;
  const png = Buffer.from(saved.split(',')[1], 'base64');
  expect(await sharp(png).metadata()).toMatchObject({
    width: 1240,
    height: 1754,
  });
  expect(await scan(png, 1240)).toBe(seller.store.url);
  expect(await scan(png, 320)).toBe(seller.store.url);
  expect(await showsLogo(png)).toBe(true);
});

test('the link goes to the clipboard, the share sheet and WhatsApp, or the sheet without it', async ({
  market,
  openApp,
}) => {
  const seller = await market.newSeller();
  const page = await openApp(seller);
  const phone = phoneOf(page);
  await button(page, 'Share').click();
  await expect(button(page, 'Link Meta')).toBeVisible();
  await expectAccessible(page);
  expect(await scan(await page.screenshot(), 720)).toBe(seller.store.url);

  await button(page, 'Copy link').click();
  await button(page, 'More apps').click();
  await button(page, 'WhatsApp').click();
  await phone.deny('whatsApp');
  await button(page, 'WhatsApp').click();

  const text = expect.stringContaining(seller.store.url);
  expect(await phone.log()).toMatchObject({
    copied: [seller.store.url],
    shared: ['sheet', 'whatsApp', 'sheet'].map(via => ({ via, text })),
  });
});
