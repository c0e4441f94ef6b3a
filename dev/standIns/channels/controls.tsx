import formbody from '@fastify/formbody';
import { countOf } from '@rumfa/contract';
import type { VNode } from 'preact';
import { notFound } from '../../../server/src/http/refusal';
import { sendPage } from '../../pages/page';
import type { Part } from '../loopback';
import type { GoogleStandIn } from './google';
import type { MetaStandIn } from './meta';
import type { ChannelStandIn } from './wire';

interface StandIns {
  meta: MetaStandIn;
  google: GoogleStandIn;
}

type Controls = Record<string, [label: string, act: () => unknown]>;

function sharedControls(standIn: ChannelStandIn<unknown, unknown>): Controls {
  const { faults } = standIn;
  return {
    down: ['Go down', () => faults.failNext('any', 'server_error', Infinity)],
    throttle: ['Throttle once', () => faults.failNext('any', 'rate_limit')],
    recover: ['Work again', standIn.reset],
    revoke: ['Revoke every link', () => standIn.revoke()],
  };
}

function controlsOf({ meta, google }: StandIns): Record<string, Controls> {
  const accounts = (): string[] => [
    ...new Set([...meta.state.tokens.values()].map(token => token.account)),
  ];
  const rule = (standing: 'verified' | 'suspended') => () =>
    google.state.locations.forEach(one => Object.assign(one, { standing }));
  return {
    meta: {
      ...sharedControls(meta),
      reject: ['Reject products', () => (meta.state.rejects = { later: /./ })],
      portfolio: ['Add a portfolio', () => accounts().map(meta.addBusiness)],
    },
    google: {
      ...sharedControls(google),
      suspend: ['Suspend every listing', rule('suspended')],
      approve: ['Approve every listing', rule('verified')],
    },
  };
}

function holdingsOf({ meta, google }: StandIns): Record<string, VNode[]> {
  return {
    meta: meta.state.catalogs.map(({ id, name, products }) => (
      <li key={id}>
        <strong>{name}</strong>: {countOf(products.size, 'product')}
      </li>
    )),
    google: google.state.locations.map(({ name, fields, standing, pin }) => (
      <li key={name} class="stack">
        <p>
          <strong>{fields.title}</strong>: {standing},{' '}
          {countOf(fields.serviceItems?.length ?? 0, 'service')}
        </p>
        {pin && <span class="code tone-accent">{pin.code}</span>}
      </li>
    )),
  };
}

function controlPage(standIns: StandIns, done?: string): VNode {
  const holdings = holdingsOf(standIns);
  return (
    <>
      <header>
        <div>
          <h1>Channel stand-ins</h1>
          <p>
            Take one down, edit an item in the app, then bring it back and
            retry.
          </p>
        </div>
      </header>
      <main class="columns">
        {Object.entries(controlsOf(standIns)).map(([channel, controls]) => (
          <section key={channel} class="card" aria-label={channel}>
            <h2>{channel === 'meta' ? 'Meta' : 'Google'}</h2>
            <form method="post" class="row">
              {Object.entries(controls).map(([name, [label]]) => (
                <button
                  key={name}
                  formAction={`/dev/channels/${channel}/${name}`}
                  class={done === `${channel}-${name}` ? 'primary' : undefined}
                >
                  {label}
                </button>
              ))}
            </form>
            <ul>{holdings[channel]}</ul>
          </section>
        ))}
      </main>
    </>
  );
}

export function channelControls(standIns: StandIns): Part {
  return async scope => {
    await scope.register(formbody);
    scope.get<{ Querystring: { done?: string } }>(
      '/dev/channels',
      ({ query }, reply) =>
        sendPage(reply, 'Channel stand-ins', controlPage(standIns, query.done)),
    );
    scope.post<{ Params: { channel: string; name: string } }>(
      '/dev/channels/:channel/:name',
      ({ params: { channel, name }, headers }, reply) => {
        const [label, act] = controlsOf(standIns)[channel]?.[name] ?? [];
        if (!act) {
          throw notFound('control');
        }
        act();
        return headers.accept?.includes('text/html')
          ? reply.redirect(`/dev/channels?done=${channel}-${name}`, 303)
          : { done: label };
      },
    );
  };
}
