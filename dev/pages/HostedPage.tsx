import { formatNaira } from '@rumfa/contract';
import type { VNode } from 'preact';

export interface Choice {
  value: string;
  label: string;
}

export interface HostedRoute {
  Params: { key: string };
  Body?: { choice?: string };
}

interface HostedPageProps {
  service: string;
  title: string;
  payer?: string;
  amountKobo: number;
  details: Record<string, string>;
  problem?: string;
  /** Shown in place of the choices once nothing is left to do. */
  done?: string;
  /** Posted back to the page as `choice`. The first is the main one. */
  choices: Choice[];
  backUrl?: string;
}

export function Choices({ choices }: { choices: Choice[] }): VNode {
  return (
    <>
      {choices.map(({ value, label }, index) => (
        <button
          key={value}
          name="choice"
          value={value}
          class={index === 0 ? 'primary' : undefined}
        >
          {label}
        </button>
      ))}
    </>
  );
}

/** A page that a payment service would show the buyer. */
export function HostedPage(props: HostedPageProps): VNode {
  const { payer, problem, done, backUrl } = props;
  return (
    <>
      <header class="narrow">
        <div>
          <span class="label">{props.service}</span>
          <h1>{props.title}</h1>
          <strong class="figure">{formatNaira(props.amountKobo)}</strong>
          {payer && <p>{payer}</p>}
        </div>
      </header>
      <main class="narrow">
        {problem && (
          <p class="notice tone-bad" role="alert">
            {problem}
          </p>
        )}
        <section class="card">
          <dl class="details stack">
            {Object.entries(props.details).map(([name, value]) => (
              <div key={name} class="row apart">
                <dt>{name}</dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
          {done ? (
            <p class="notice tone-good">{done}</p>
          ) : (
            <form method="post" class="stack">
              <Choices choices={props.choices} />
            </form>
          )}
          {backUrl && (
            <a class="button quiet" href={backUrl}>
              {done ? 'Back to your order' : 'Cancel'}
            </a>
          )}
        </section>
        <p class="notice tone-info">
          This is a test page. No real money moves.
        </p>
      </main>
    </>
  );
}
