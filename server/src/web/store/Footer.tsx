import type { VNode } from 'preact';

export function Footer(): VNode {
  return (
    <footer class="wrap foot">
      <a href="/find">Find my order</a>
      <a href="/">About Rumfa</a>
    </footer>
  );
}
