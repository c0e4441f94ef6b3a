import type { Bank } from '@rumfa/contract';
import { z } from 'zod';
import { GatewayError } from '../gatewayError';
import { answerOf, type PaystackApi } from './api';
import { recordIdSchema } from './records';

interface ListedBank extends Bank {
  id: string;
}

const FRESH_FOR_MS = 6 * 3600_000;
const MAX_PAGES = 50;

const rowSchema = z.object({
  id: recordIdSchema,
  name: z.string().trim(),
  code: z.string(),
  currency: z.string(),
  active: z.boolean(),
  is_deleted: z.boolean().nullish(),
  supports_transfer: z.boolean().nullish(),
});

// One odd row must not cost sellers the whole list.
const rowsSchema = z
  .array(z.unknown())
  .transform(rows => rows.flatMap(row => rowSchema.safeParse(row).data ?? []));
type Rows = z.infer<typeof rowsSchema>;

async function fetchRows(api: PaystackApi): Promise<Rows> {
  const rows: Rows = [];
  const query = new URLSearchParams({
    country: 'nigeria',
    currency: 'NGN',
    use_cursor: 'true',
    perPage: '100',
  });
  for (let page = 0; page < MAX_PAGES; page++) {
    const { data, meta } = await api(`/bank?${query}`, answerOf(rowsSchema));
    rows.push(...data);
    if (!meta?.next) {
      break;
    }
    query.set('next', meta.next);
  }
  return rows;
}

function payableBanks(rows: Rows): ListedBank[] {
  const byCode = new Map<string, ListedBank>();
  for (const { id, name, code, ...row } of rows) {
    const takesNaira =
      row.currency === 'NGN' && row.supports_transfer !== false;
    if (takesNaira && row.active && !row.is_deleted && !byCode.has(code)) {
      byCode.set(code, { id, name, code });
    }
  }
  if (byCode.size === 0) {
    throw new GatewayError('unavailable', 'Paystack listed no usable bank');
  }
  return [...byCode.values()].sort((a, b) => a.name.localeCompare(b.name));
}

/** Fetches the list a few times a day, and keeps the last one in an outage. */
export function bankDirectory(api: PaystackApi): () => Promise<ListedBank[]> {
  let known: ListedBank[] | undefined;
  let freshUntil = 0;
  let loading: Promise<ListedBank[]> | undefined;

  async function load(): Promise<ListedBank[]> {
    try {
      known = payableBanks(await fetchRows(api));
      freshUntil = performance.now() + FRESH_FOR_MS;
    } catch (error) {
      if (!known) {
        throw error;
      }
    } finally {
      loading = undefined;
    }
    return known;
  }

  return async () => {
    if (known && performance.now() < freshUntil) {
      return known;
    }
    loading ??= load();
    return known ?? loading;
  };
}
