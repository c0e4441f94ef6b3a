import { formatPhone } from '@rumfa/contract';
import type { ComponentChildren } from 'preact';

/** Rows for `Facts` that ring or write to a person. */
export function reachRows(
  phone: string | null,
  email: string | null,
): [string, ComponentChildren][] {
  return [
    [
      'Phone',
      phone && (
        <a class="jump" href={`tel:${phone}`}>
          {formatPhone(phone)}
        </a>
      ),
    ],
    [
      'E-mail',
      email && (
        <a class="jump" href={`mailto:${email}`}>
          {email}
        </a>
      ),
    ],
  ];
}
