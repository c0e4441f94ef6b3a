import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { z } from 'zod';
import type { Db } from '../../../server/src/db/connection';
import type { Routes } from '../../../server/src/http/app';
import { refusalFor } from '../../../server/src/http/errors';
import { sendPage } from '../../pages/page';
import { controls, type DevTools } from '../controls';
import { OrdersCard, SentCard, type RecentOrder } from './moneyCards';
import { LoginsCard, OutboxCard } from './peopleCards';
import { ClockCard, FaultsCard } from './settingCards';

const TITLE = 'Rumfa on this machine';
const ORDERS_SHOWN = 6;

function recentOrders(db: Db): Promise<RecentOrder[]> {
  return db
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .select(['ref', 'status', 'totalKobo', 'paidAt', 'stores.name as store'])
    .orderBy('orders.seq', 'desc')
    .limit(ORDERS_SHOWN)
    .execute();
}

function Header({ appUrl }: { appUrl?: string }): VNode {
  return (
    <header>
      <div>
        <span class="label">Development</span>
        <h1>{TITLE}</h1>
        <p>
          The real app and server, with stand-ins for payments, mail, SMS, Meta
          and Google.
        </p>
        <nav class="row">
          {appUrl && (
            <a class="button primary" href={appUrl} target="_blank">
              Open the app
            </a>
          )}
          <a class="button" href="/admin" target="_blank">
            Operations desk
          </a>
          <a class="button" href="/dev/channels">
            Meta and Google
          </a>
          <a class="button" href="/openapi.json">
            OpenAPI
          </a>
        </nav>
      </div>
    </header>
  );
}

async function showHome(
  reply: FastifyReply,
  { ctx, standIns, guide }: DevTools,
  { to, problem }: { to?: string; problem?: string },
): Promise<FastifyReply> {
  const orders = await recentOrders(ctx.db);
  return sendPage(
    reply,
    TITLE,
    <>
      <Header appUrl={guide.appUrl} />
      <main>
        {problem && (
          <p class="notice tone-alarm pinned" role="alert">
            {problem}
          </p>
        )}
        <div class="columns">
          <div class="stack">
            <LoginsCard
              logins={guide.logins}
              reviewers={ctx.settings.reviewerEmails}
            />
            <OutboxCard outbox={standIns.outbox} to={to} />
          </div>
          <div class="stack">
            <ClockCard now={ctx.clock.now()} />
            <OrdersCard orders={orders} />
            <FaultsCard paystack={standIns.paystack} />
            <SentCard statement={standIns.paystack.statement()} />
          </div>
        </div>
      </main>
    </>,
  );
}

export async function addHomePage(
  scope: Routes,
  tools: DevTools,
): Promise<void> {
  await scope.register(formbody);
  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, message } = refusalFor(error, request);
    return showHome(reply.status(status), tools, { problem: message });
  });
  scope.get(
    '/dev',
    { schema: { querystring: z.object({ to: z.string().optional() }) } },
    ({ query }, reply) => showHome(reply, tools, query),
  );
  const control = z.enum(Object.keys(controls));
  scope.post(
    '/dev',
    { schema: { querystring: z.object({ control }) } },
    async ({ query, body }, reply) => {
      await controls[query.control]?.(tools, body);
      await tools.drain();
      return reply.redirect('/dev', 303);
    },
  );
}
