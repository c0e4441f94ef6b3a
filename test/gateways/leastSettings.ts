/** The fewest settings that production starts with. */
export const leastSettings = {
  DATABASE_URL: 'postgres://rumfa@db.example.com/rumfa',
  PUBLIC_URL: 'https://shop.example.com',
  SERVER_SECRET: 'abcdefghijklmnopqrstuvwxyz0123456789',
  REVIEWER_EMAILS: 'desk@example.com',
  SUPPORT_EMAIL: 'help@example.com',
  BUYER_EMAIL_DOMAIN: 'buyers.example.com',
  PAYSTACK_SECRET_KEY: `sk_test_${'0'.repeat(40)}`,
  SMTP_URL: 'smtps://rumfa:password@mail.example.com',
  MAIL_FROM: 'Rumfa <orders@example.com>',
};
