import { z } from 'zod';

export const bankSchema = z.object({ code: z.string(), name: z.string() });
export type Bank = z.infer<typeof bankSchema>;

const NUMBER_HINT = 'Enter the 10-digit account number';

export const bankAccountSchema = z.strictObject({
  bankCode: z.string('Choose a bank').regex(/^[\w-]{1,20}$/, 'Choose a bank'),
  accountNumber: z
    .string(NUMBER_HINT)
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{10}$/, NUMBER_HINT),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const resolvedAccountSchema = z.object({ accountName: z.string() });
export type ResolvedAccount = z.infer<typeof resolvedAccountSchema>;
