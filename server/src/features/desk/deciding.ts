import { MINUTE_MS, later, paragraphSchema, parseNaira } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { lockName } from '../../db/locks';
import { inTransaction, type Tx } from '../../db/transaction';
import { conflict, invalid } from '../../http/refusal';
import { isPaidByHand, operations, type DeskAction } from './actions';
import { findDecision, recordDecision } from './log';
import { getMatter, type Matter } from './matters';

export const rulingSchema = z.object({
  version: z.string().default(''),
  reason: paragraphSchema(1000).min(1, 'Say why').prefault(''),
  paid: z.string().default(''),
});

interface Ruling extends z.output<typeof rulingSchema> {
  reviewer: string;
  action: DeskAction;
  id: string;
}

/** The decision that this same form made a moment ago, if it was sent twice. */
async function earlierPress(tx: Tx, ruling: Ruling): Promise<number | null> {
  const last = await findDecision(tx, { subjectId: ruling.id });
  const same =
    last?.reviewer === ruling.reviewer &&
    last.action === ruling.action &&
    last.reason === ruling.reason &&
    tx.now < later(last.at, MINUTE_MS);
  return same ? last.seq : null;
}

async function carryOut(tx: Tx, matter: Matter, ruling: Ruling): Promise<void> {
  const { action, id, version, reason } = ruling;
  if (version !== matter.version) {
    throw conflict(
      'changed',
      'This changed while you were deciding. Look at it again before you confirm',
    );
  }
  const paidKobo = parseNaira(ruling.paid) ?? 0;
  if (isPaidByHand(action) && paidKobo !== matter.amountKobo) {
    throw invalid('Record this once exactly the amount above is paid', 'paid');
  }
  await operations[action](tx, id, { reason });
}

/** Acts and records who, when and why, or does neither. Gives the record's number. */
export function decide(ctx: Context, ruling: Ruling): Promise<number> {
  return inTransaction(ctx, async tx => {
    // Reviewers take turns, so the later one can be told who came first.
    await lockName(tx, ruling.id);
    const repeated = await earlierPress(tx, ruling);
    if (repeated) {
      return repeated;
    }
    const matter = await getMatter(tx, ruling.action, ruling.id);
    // Recording first takes its locks on the order and store ahead of the balances.
    const seq = await recordDecision(tx, matter, ruling);
    await carryOut(tx, matter, ruling);
    return seq;
  });
}
