import type { VNode } from 'preact';
import { z } from 'zod';
import { newToken } from '../../../server/src/secrets';
import { Choices } from '../../pages/HostedPage';
import { sendPage } from '../../pages/page';
import type { Part } from '../loopback';

interface ConsentOptions<Query> {
  path: string;
  title: string;
  request: string;
  query: z.ZodType<Query>;
  /** Each way to say yes, with its label. The first is the main one. */
  choices: Record<string, string>;
}

interface Given<Query> {
  account: string;
  choice: string;
  redirectUri: string;
  query: Query;
}

export interface ConsentPage<Query> {
  page: Part;
  /** Works once for a code, and only with the address that it was sent to. */
  redeem(code: string, redirectUri: string): Given<Query> | null;
}

const visitQuery = z.looseObject({
  response_type: z.literal('code'),
  redirect_uri: z.url(),
  state: z.string(),
  account: z.string().default('owner@example.com'),
  choice: z.string().optional(),
});

function consentForm(
  { title, request, choices }: ConsentOptions<unknown>,
  { account, ...asked }: z.infer<typeof visitQuery>,
): VNode {
  return (
    <main class="narrow">
      <form class="card">
        <h1>{title}</h1>
        <p>{request}</p>
        {Object.entries(asked).map(([name, value]) => (
          <input key={name} type="hidden" name={name} value={String(value)} />
        ))}
        <label>
          Account
          <input name="account" value={account} required />
        </label>
        <Choices
          choices={Object.entries(choices).map(([value, label]) => ({
            value,
            label,
          }))}
        />
        <button name="choice" value="refuse" class="quiet">
          Cancel
        </button>
      </form>
    </main>
  );
}

export function consentPageOf<Query>(
  options: ConsentOptions<Query>,
): ConsentPage<Query> {
  const codes = new Map<string, Given<Query>>();
  return {
    async page(scope) {
      scope.get(options.path, (request, reply) => {
        const query = options.query.parse(request.query);
        const visit = visitQuery.parse(request.query);
        const { account, choice, state, redirect_uri: redirectUri } = visit;
        if (!choice) {
          return sendPage(reply, options.title, consentForm(options, visit));
        }
        const answer = new URLSearchParams({ state });
        if (choice in options.choices) {
          const code = newToken();
          codes.set(code, { account, choice, redirectUri, query });
          answer.set('code', code);
        } else {
          answer.set('error', 'access_denied');
        }
        return reply.redirect(`${redirectUri}?${answer}`);
      });
    },
    redeem(code, redirectUri) {
      const given = codes.get(code);
      codes.delete(code);
      return given?.redirectUri === redirectUri ? given : null;
    },
  };
}

export function revokeTokens(
  tokens: Map<string, { account: string }>,
  account?: string,
): void {
  for (const [text, token] of tokens) {
    if (token.account === (account ?? token.account)) {
      tokens.delete(text);
    }
  }
}
