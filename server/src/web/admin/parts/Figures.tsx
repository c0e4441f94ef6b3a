import type { VNode } from 'preact';

export function Figures({
  figures,
}: {
  figures: Record<string, string>;
}): VNode {
  return (
    <dl class="figures">
      {Object.entries(figures).map(([label, figure]) => (
        <div>
          <dt class="label">{label}</dt>
          <dd class="amount">{figure}</dd>
        </div>
      ))}
    </dl>
  );
}
