import { hash } from 'node:crypto';
import { colors, radii, space } from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import { render } from 'preact-render-to-string';

const STYLE = `
body{margin:0;padding:20vh ${space.xxl}px;text-align:center;background:${colors.page};color:${colors.ink};font:1rem/1.5 system-ui,sans-serif}
a{display:inline-block;padding:${space.md}px ${space.section}px;border-radius:${radii.control}px;background:${colors.deepPink};color:${colors.white};font-weight:700;text-decoration:none}`;

const POLICY = [
  "default-src 'none'",
  "frame-ancestors 'none'",
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
].join(';');

/** A page rather than a redirect, as some browsers open an app only on a tap. */
export function sendReturnPage(
  reply: FastifyReply,
  ticket: string | null,
): FastifyReply {
  const appLink = `rumfa://channels${ticket ? `?ticket=${ticket}` : ''}`;
  const title = ticket ? 'One more tap' : 'This link has run out';
  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {ticket && <meta http-equiv="refresh" content={`0;url=${appLink}`} />}
        <title>{title}</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <main>
          <h1>{title}</h1>
          <p>Go back to Rumfa to {ticket ? 'finish' : 'start again'}.</p>
          <a href={appLink}>Open Rumfa</a>
        </main>
      </body>
    </html>
  );
  return reply
    .status(ticket ? 200 : 410)
    .header('content-security-policy', POLICY)
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${render(page)}`);
}
