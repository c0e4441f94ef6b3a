import { readFileSync } from 'node:fs';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { tokenStyles } from '../../server/scripts/tokenStyles';
import { refusalFor } from '../../server/src/http/errors';
import { fontFaces } from './fonts';

const styles =
  fontFaces +
  tokenStyles() +
  readFileSync(new URL('../../dev/pages/styles.css', import.meta.url), 'utf8');

const POLICY = "default-src 'self'; style-src 'unsafe-inline'; img-src data:";

export function sendPage(
  reply: FastifyReply,
  title: string,
  content: VNode,
): FastifyReply {
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: styles }} />
      </head>
      <body>{content}</body>
    </html>
  );
  return reply
    .header('content-security-policy', POLICY)
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${renderToString(page)}`);
}

export function showErrorsAsPages(scope: FastifyInstance): void {
  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, message } = refusalFor(error, request);
    return sendPage(
      reply.status(status),
      message,
      <main class="narrow">
        <section class="card">
          <h1>{message}</h1>
          <p class="hint">Go back to your order and try again.</p>
        </section>
      </main>,
    );
  });
}
