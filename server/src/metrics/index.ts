import Fastify from 'fastify';
import { Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import type { Context } from '../context';
import type { Routes } from '../http/app';
import { addGauges } from './gauges';

function timeRequests(app: Routes, registry: Registry): void {
  const durations = new Histogram({
    name: 'rumfa_request_duration_seconds',
    help: 'Time taken to answer requests',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.2, 1, 5],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    durations
      .labels(method, routeOptions.url ?? 'none', String(reply.statusCode))
      .observe(reply.elapsedTime / 1000);
    done();
  });
}

/** Measures `app`, and serves the figures from a listener of their own. */
export async function serveMetrics(
  app: Routes,
  ctx: Context,
  address: { host: string; port: number },
): Promise<void> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(app, registry);
  addGauges(ctx, registry);

  const listener = Fastify({ forceCloseConnections: true });
  listener.get('/metrics', async (_request, reply) => {
    const figures = await registry.metrics();
    return reply.type(registry.contentType).send(figures);
  });
  await listener.listen(address);
  app.addHook('preClose', async () => listener.close());
}
