import { sql } from 'kysely';
import type { Db } from './db/connection';
import type { PaymentMode } from './gateways/paymentProcessor';
import { StartError } from './settingKinds';

/** SQL_ASCII passes the migrations, but its text functions split letters into bytes. */
export async function requireUtf8(db: Db): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(sql`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (encoding !== 'UTF8') {
    throw new StartError(
      `The database's encoding is ${encoding}. Make a UTF-8 one, with "createdb -E UTF8 -T template0".`,
    );
  }
}

/**
 * A live key would pay test balances out in real money, and a test key would
 * mark real ones as paid. A database without a store may still change its mode.
 */
export async function keepToOneMode(db: Db, mode: PaymentMode): Promise<void> {
  const { paymentMode } = await db
    .insertInto('installation')
    .values({ paymentMode: mode })
    .onConflict(existing =>
      existing.column('isOnlyRow').doUpdateSet({
        paymentMode: sql`case when exists (select from stores)
          then installation.payment_mode else excluded.payment_mode end`,
      }),
    )
    .returning('paymentMode')
    .executeTakeFirstOrThrow();
  if (paymentMode !== mode) {
    throw new StartError(
      `This database's stores trade in ${paymentMode} money, and this server has a ${mode} key for Paystack. Set DATABASE_URL to a database of its own.`,
    );
  }
}
