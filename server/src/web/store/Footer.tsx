import type { VNode } from 'preact';

export function Footer(): VNode {
  return (
    <footer class="wrap foot">
      <a href="/find">Find my order</a>
      <a href="/help">Help and safety</a>
    </footer>
  );
}
