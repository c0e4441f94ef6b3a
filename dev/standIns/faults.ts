import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../server/src/http/refusal';

const SLOW_MS = 1000;

type Act = () => unknown;

const breakDown = (): never => {
  throw new Refusal(500, 'unknown', 'An error occurred');
};
const stayQuiet = (reply: FastifyReply): void => {
  reply.hijack();
};
const hangUp = (reply: FastifyReply): void => {
  reply.hijack().raw.destroy();
};

function afterActing(fail: (reply: FastifyReply) => void) {
  return (reply: FastifyReply, act: Act): void => {
    act();
    fail(reply);
  };
}

const FAULTS = {
  refuse() {
    throw new Refusal(400, 'invalid_params', 'This request was turned down');
  },
  rate_limit(reply) {
    reply.header('x-ratelimit-reset', 30);
    throw new Refusal(429, 'rate_limited', 'Too many requests');
  },
  html: reply =>
    reply.status(403).type('text/html').send('<h1>You have been blocked</h1>'),
  slow: (_reply, act) => sleep(SLOW_MS).then(act),
  server_error: breakDown,
  server_error_after_acting: afterActing(breakDown),
  timeout: stayQuiet,
  timeout_after_acting: afterActing(stayQuiet),
  drop: hangUp,
  drop_after_acting: afterActing(hangUp),
} satisfies Record<string, (reply: FastifyReply, act: Act) => unknown>;

type Fault = keyof typeof FAULTS;
export const faultNames = Object.keys(FAULTS) as Fault[];

interface Plan<Call> {
  call: Call | 'any';
  fault: Fault;
  left: number;
}

/** Makes chosen calls to a stand-in go wrong. */
export class Faults<Call extends string> {
  private planned: Plan<Call>[] = [];
  private counts = new Map<Call, number>();

  /** Pass `Infinity` for an outage that lasts until `clear`. */
  failNext(call: Call | 'any', fault: Fault, times = 1): void {
    this.planned.push({ call, fault, left: times });
  }

  get waiting(): Plan<Call>[] {
    return this.planned.filter(plan => plan.left > 0);
  }

  clear(): void {
    this.planned = [];
  }

  /** How often the call has arrived, failed or not. */
  countOf(call: Call): number {
    return this.counts.get(call) ?? 0;
  }

  /** Wraps the route handler that answers the call. */
  around(
    call: Call,
    handle: (request: FastifyRequest, reply: FastifyReply) => unknown,
  ): (request: FastifyRequest, reply: FastifyReply) => Promise<unknown> {
    return async (request, reply) => {
      this.counts.set(call, this.countOf(call) + 1);
      const plan = this.waiting.find(
        one => one.call === call || one.call === 'any',
      );
      if (!plan) {
        return handle(request, reply);
      }
      plan.left -= 1;
      return FAULTS[plan.fault](reply, () => handle(request, reply));
    };
  }
}
