import { z } from 'zod';

const MOBILE =
  /^(?:\+234|009234|00234|234)?0?((?!700|800)(?:7[012]|8[01]|9[01])\d{8})$/;

/** A Nigerian mobile number, however it is written, in E.164. */
export function parsePhone(typed: string): string | null {
  // Numbers copied from a contact card carry invisible direction marks.
  const bare = typed.replace(/[\s().\-\u2010-\u2015\u200e\u202a-\u202e]/g, '');
  const match = MOBILE.exec(bare);
  return match ? `+234${match[1]}` : null;
}

/** `+2348031234567` as Nigerians write it: `0803 123 4567`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}

const PHONE_HINT = 'Enter a Nigerian mobile number, like 0803 123 4567';
const EMAIL_HINT = 'Enter an e-mail address, like name@example.com';

export const phoneSchema = z
  .string(PHONE_HINT)
  .max(40, PHONE_HINT)
  .transform(parsePhone)
  .pipe(z.string(PHONE_HINT));

export const emailSchema = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .pipe(z.email(EMAIL_HINT));

const CODE_HINT = 'Enter the 6-digit code';

export const codeSchema = z
  .string(CODE_HINT)
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_HINT);

export const codeFormSchema = z.object({ code: codeSchema });

const contactFields = z.strictObject({
  phone: phoneSchema.optional(),
  email: emailSchema.optional(),
});
export type Contact = z.output<typeof contactFields>;

const oneContact = z.refine<Contact>(
  ({ phone, email }) => (phone === undefined) !== (email === undefined),
  { error: 'Enter a phone number or an e-mail address', path: ['phone'] },
);

export const codeRequestSchema = contactFields.check(oneContact);
export const codeProofSchema = contactFields
  .extend({ code: codeSchema })
  .check(oneContact);
export type CodeProof = z.output<typeof codeProofSchema>;
