import { colors } from '@rumfa/contract';
import { createContext, type ComponentChildren, type VNode } from 'preact';
import { useContext } from 'preact/hooks';

export const PageAssets = createContext({
  urls: {} as Record<string, string>,
  storeStyle: '',
});

interface DocumentProps {
  title: string;
  width?: 'narrow' | 'medium';
  /** Names a file in `styles` and, if there is one, in `browser`. */
  bundle?: string;
  /**
   * For the store's public pages, never one that a token opens. Search engines
   * may list it, and it carries its style, which saves a newcomer a round trip.
   */
  listed?: boolean;
  head?: ComponentChildren;
  children: ComponentChildren;
}

export function Document({
  title,
  width,
  bundle = 'store',
  listed,
  head,
  children,
}: DocumentProps): VNode {
  const { urls, storeStyle } = useContext(PageAssets);
  const script = urls[`${bundle}.js`];
  return (
    <html lang="en-NG">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
        />
        <title>{title}</title>
        {listed ? (
          <style dangerouslySetInnerHTML={{ __html: storeStyle }} />
        ) : (
          <link rel="stylesheet" href={urls[`${bundle}.css`]} />
        )}
        <noscript>
          <link rel="stylesheet" href={urls['noscript.css']} />
        </noscript>
        {script && <script type="module" src={script} />}
        <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
        <meta name="theme-color" content={colors.navy} />
        {!listed && <meta name="robots" content="noindex" />}
        {head}
      </head>
      <body class={width}>{children}</body>
    </html>
  );
}
