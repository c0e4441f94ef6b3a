import type { Tone } from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';

interface CardProps {
  id: string;
  title: string;
  hint: string;
  children: ComponentChildren;
}

export function Card({ id, title, hint, children }: CardProps): VNode {
  return (
    <section class="card" id={id}>
      <div>
        <h2>{title}</h2>
        <p class="hint">{hint}</p>
      </div>
      {children}
    </section>
  );
}

export function List(props: { empty: string; children: VNode[] }): VNode {
  return props.children.length > 0 ? (
    <ul>{props.children}</ul>
  ) : (
    <p class="details hint">{props.empty}</p>
  );
}

interface RowProps {
  title: string;
  detail: string;
  pill?: { label: string; tone: Tone };
  children?: ComponentChildren;
}

export function Row({ title, detail, pill, children }: RowProps): VNode {
  return (
    <li class="stack">
      <div class="row apart">
        <div>
          <strong>{title}</strong>
          <p class="hint">{detail}</p>
        </div>
        {pill ? (
          <span class={`pill tone-${pill.tone}`}>{pill.label}</span>
        ) : (
          children
        )}
      </div>
      {pill && children}
    </li>
  );
}

interface ControlProps {
  name: string;
  /** The card to come back to. */
  card: string;
  label: string;
  fields?: Record<string, string | number>;
  children?: ComponentChildren;
}

/** A form that runs one of the controls. */
export function Control(props: ControlProps): VNode {
  const { name, card, label, fields = {}, children } = props;
  return (
    <form method="post" action={`/dev?control=${name}#${card}`} class="row">
      {Object.entries(fields).map(([field, value]) => (
        <input key={field} type="hidden" name={field} value={value} />
      ))}
      {children}
      <button>{label}</button>
    </form>
  );
}

/** `drop_after_acting` and `sendTransfer` as words. */
export function inWords(name: string): string {
  const words = name.replace(/[_-]|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

interface SelectProps {
  label: string;
  name: string;
  options: readonly string[];
  value?: string;
}

export function Select({ label, name, options, value }: SelectProps): VNode {
  return (
    <label>
      {label}
      <select name={name}>
        {options.map(option => (
          <option key={option} value={option} selected={option === value}>
            {inWords(option)}
          </option>
        ))}
      </select>
    </label>
  );
}
