import { parse, type HTMLElement } from 'node-html-parser';

/** A browser with no scripts: it follows links and redirects, and sends forms. */
export function plainBrowser(baseUrl: string, { cookies = true } = {}) {
  const jar = new Map<string, { pair: string; path: string }>();

  async function request(url: URL, init: RequestInit = {}) {
    const cookie = [...jar.values()]
      .filter(({ path }) => url.pathname.startsWith(path))
      .map(({ pair }) => pair)
      .join('; ');
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      headers: { accept: 'text/html', cookie },
    });
    for (const header of cookies ? response.headers.getSetCookie() : []) {
      const pair = header.split(';')[0]!;
      const path = /Path=([^;]+)/.exec(header)![1]!;
      if (pair.length <= 4096) {
        jar.set(pair.split('=')[0] + path, { pair, path });
      }
    }
    return response;
  }

  async function open(path: string, init?: RequestInit): Promise<PlainPage> {
    const url = new URL(path, baseUrl);
    const response = await request(url, init);
    const location = response.headers.get('location');
    return location
      ? open(location)
      : pageOf(url, response, await response.text(), open);
  }

  return { open };
}

export interface PlainPage {
  url: URL;
  status: number;
  headers: Headers;
  html: string;
  dom: HTMLElement;
  /** The words of the page's main part. */
  text: string;
  /** The error or hint beside a field. */
  noteOf(name: string): string | undefined;
  follow(linkText: string): Promise<PlainPage>;
  /** Presses a button. A choice is typed as the start of its label. */
  press(
    buttonName: string,
    typed?: Record<string, string | File[]>,
  ): Promise<PlainPage>;
}

function named(dom: HTMLElement, selector: string, name: string) {
  const found = dom
    .querySelectorAll(selector)
    .find(element =>
      (element.getAttribute('aria-label') ?? element.text).includes(name),
    );
  if (!found) {
    throw new Error(`No ${selector} named "${name}" in: ${dom.text}`);
  }
  return found;
}

function valuesOf(control: HTMLElement, typed?: string | File[]) {
  const { type, value = '' } = control.attributes;
  if (type === 'radio' || type === 'checkbox') {
    const chosen = typed
      ? control.parentNode.text.startsWith(typed as string)
      : control.hasAttribute('checked');
    return chosen ? [value] : [];
  }
  if (control.tagName === 'SELECT') {
    const option = typed
      ? named(control, 'option', typed as string)
      : control.querySelector('[selected]');
    return [option?.attributes.value ?? ''];
  }
  return [typed ?? (control.text || value)].flat();
}

function pageOf(
  url: URL,
  { status, headers }: Response,
  html: string,
  open: (path: string, init?: RequestInit) => Promise<PlainPage>,
): PlainPage {
  const dom = parse(html);
  return {
    url,
    status,
    headers,
    html,
    dom,
    text: dom.querySelector('main')?.text ?? '',
    noteOf: name => dom.getElementById(`${name}-note`)?.text,
    follow: linkText => open(named(dom, 'a', linkText).attributes.href!),
    press(buttonName, typed = {}) {
      const button = named(dom, 'button:not([disabled])', buttonName);
      const form =
        button.closest('form') ?? dom.getElementById(button.attributes.form!)!;
      const fields = new FormData();
      for (const control of [
        ...form.querySelectorAll('input, select, textarea'),
        button,
      ]) {
        const { name, value } = control.attributes;
        for (const sent of name
          ? valuesOf(control, control === button ? value : typed[name])
          : []) {
          fields.append(name!, sent);
        }
      }
      const { action, method, enctype } = form.attributes;
      const encoded = new URLSearchParams(fields as any);
      const target = button.attributes.formaction ?? action!;
      return method === 'post'
        ? open(target, { method, body: enctype ? fields : encoded })
        : open(`${target}?${encoded}`);
    },
  };
}
