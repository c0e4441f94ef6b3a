import type { ComponentChildren, VNode } from 'preact';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ComponentChildren;
}): VNode {
  return (
    <section class="section">
      <h2>{title}</h2>
      <div class="stack">{children}</div>
    </section>
  );
}

/** Ruled label and value rows. A row with no value is left out. */
export function Facts({
  rows,
}: {
  rows: [label: string, value: ComponentChildren][];
}): VNode {
  return (
    <dl class="facts typed">
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
