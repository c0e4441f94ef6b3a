import sharp from 'sharp';

export const shopDetails = {
  premises: 'shop',
  street: '14 Zoo Road',
  city: 'Kano',
  state: 'Kano',
  phone: '0803 123 4567',
  description: 'Tailoring and fabric.',
};

export const photoBytes = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
