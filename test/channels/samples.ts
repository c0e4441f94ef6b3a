import { plain } from '../sellers/pictures';

export const shopDetails = {
  premises: 'shop',
  street: '14 Zoo Road',
  city: 'Kano',
  state: 'Kano',
  phone: '0803 123 4567',
  description: 'Tailoring and fabric.',
};

export const photoBytes = () => plain(8, 8).png().toBuffer();
