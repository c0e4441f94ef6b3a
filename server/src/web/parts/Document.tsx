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
  /** Search engines may list it. Never for a page that a token opens. */
  listed?: boolean;
  /** Has the store's style inside it, which saves a newcomer a round trip. */
  carriesStyle?: boolean;
  head?: ComponentChildren;
  children: ComponentChildren;
}

export function Document({
  title,
  width,
  bundle = 'store',
  listed,
  carriesStyle = listed,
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
        {carriesStyle ? (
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
