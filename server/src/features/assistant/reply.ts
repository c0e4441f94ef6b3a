import { DEFERRAL_LINE, type ShopItem } from '@rumfa/contract';
import { courtesyFor } from './answers/store';
import { MOST_LISTED } from './matching/mentions';
import { freshMemory, recall, remember, type Memory } from './memory';
import { questionsOf } from './questions';
import { clausesOf, type Clause } from './reading/clauses';
import { withStoreWords } from './reading/storeWords';
import { answerInTurn, type Knowledge } from './thread';
import { pointers } from './vocabulary/grammar';

interface Turn extends Knowledge {
  memory: Memory;
  message: string;
  /** The item whose page the buyer is writing from. */
  viewedItemId?: string;
}

export interface Reply {
  body: string;
  items: ShopItem[];
  /** The seller has to answer all or part of the message. */
  deferred: boolean;
  memory: Memory;
}

/** The viewed item is the subject on arrival, and whenever the buyer says "this". */
function startingMemory(
  { memory, viewedItemId }: Turn,
  clauses: Clause[],
): Memory {
  const points = clauses.some(({ tokens }) =>
    tokens.some(({ text }) => pointers.has(text)),
  );
  const meansPage =
    points ||
    viewedItemId !== memory.viewedItemId ||
    (memory.subject.length === 0 && !memory.deferred);
  return viewedItemId && meansPage ? freshMemory(viewedItemId) : memory;
}

/** Answers what the records confirm, and leaves the rest to the seller. */
export function replyTo(turn: Turn): Reply {
  const { store, catalogue, message, viewedItemId } = turn;
  const clauses = clausesOf(message, catalogue).map(clause =>
    withStoreWords(clause, store, catalogue),
  );
  const start = recall(startingMemory(turn, clauses), catalogue);
  const questions = questionsOf(clauses, catalogue, start.subject);
  const { answers, thread } = answerInTurn(questions, start, turn);

  const given = answers.filter(({ lines }) => lines.length > 0);
  const lines = given.flatMap(answer => answer.lines);
  const said =
    lines.join('\n') ||
    courtesyFor(
      questions.flatMap(({ topics }) => topics),
      store,
    );
  const deferred = !said || answers.some(({ incomplete }) => incomplete);
  const items = given.flatMap(({ subject }) =>
    subject.flat().map(({ entry }) => entry.item),
  );
  return {
    body: deferred ? [...lines, DEFERRAL_LINE].join('\n') : said,
    items: [...new Set(items)].slice(0, MOST_LISTED),
    deferred,
    memory: { ...remember(thread), viewedItemId },
  };
}
