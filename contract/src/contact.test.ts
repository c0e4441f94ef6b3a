import { expect, test } from 'vitest';
import { codeRequestSchema, formatPhone, parsePhone } from './contact';

test.each([
  '0803 123 4567',
  '0803-123-4567',
  '8031234567',
  '2348031234567',
  '+234 (0)803 123 4567',
  '23408031234567',
  '002348031234567',
  '0092348031234567',
  '\u202a+234 803 123 4567\u202c',
])('%s is one mobile number', typed => {
  expect(parsePhone(typed)).toBe('+2348031234567');
});

test.each([
  '0803123456',
  '07001234567',
  '08001234567',
  '02012345678',
  '+447911123456',
])('%s is not a Nigerian mobile', typed => {
  expect(parsePhone(typed)).toBeNull();
});

test('a number is shown in its local form', () => {
  expect(formatPhone('+2348031234567')).toBe('0803 123 4567');
});

test('a code goes to exactly one of a phone and an e-mail address', () => {
  expect(codeRequestSchema.parse({ email: ' Stall@Example.com ' })).toEqual({
    email: 'stall@example.com',
  });
  expect(codeRequestSchema.safeParse({}).success).toBe(false);
  expect(
    codeRequestSchema.safeParse({
      phone: '08031234567',
      email: 'a@example.com',
    }).success,
  ).toBe(false);
});
