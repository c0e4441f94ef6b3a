import DataLoader from 'dataloader';
import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import type { Db } from './connection';

// Small enough that the database works on one batch while Node answers another.
const QUESTIONS_AT_ONCE = 8;

/**
 * Lets requests that arrive together share one round trip, which costs more
 * than the busiest reads themselves. Nothing is kept, so no answer is stale.
 *
 * `answer` selects one JSON value or none, from the `columns` of row `asked`.
 */
export function sharedRead<Question, Answer>(
  columns: Record<keyof Question, string>,
  answer: RawBuilder<unknown>,
): (db: Db, question: Question) => Promise<Answer | null> {
  const typed = Object.entries(columns).map(
    ([name, type]) => `"${name}" ${type}`,
  );
  const statement = sql`
    select (${answer}) as answer
    from rows from (json_to_recordset($1) as (${sql.raw(typed.join())}))
      with ordinality asked
    order by ordinality`;

  function loaderOn(db: Db): DataLoader<Question, Answer | null> {
    const text = statement.compile(db).sql;
    return new DataLoader(
      async questions => {
        const { rows } = await db.executeQuery<{ answer: Answer | null }>(
          CompiledQuery.raw(text, [JSON.stringify(questions)]),
        );
        return rows.map(row => row.answer);
      },
      {
        cache: false,
        maxBatchSize: QUESTIONS_AT_ONCE,
        batchScheduleFn: setImmediate,
      },
    );
  }

  const loaders = new WeakMap<Db, DataLoader<Question, Answer | null>>();
  return (db, question) => {
    const loader = loaders.get(db) ?? loaderOn(db);
    loaders.set(db, loader);
    return loader.load(question);
  };
}
