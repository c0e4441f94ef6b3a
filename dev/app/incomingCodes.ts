import type { Page } from '@rumfa/contract';
import { showBanner } from './device/banner';

const ASKS_FOR_CODE = /\/(otp\/request|payout-code|purchase-search\/code)$/;
const TYPING_MS = 15_000;

/** Shows a code on the stand-in phone, as its text would arrive on a real one. */
async function showNewestCode(): Promise<void> {
  const reply = await fetch(`${window.serverUrl}/dev/outbox`);
  const { data }: Page<{ to: string; body: string }> = await reply.json();
  const message = data.find(({ body }) => /\bcode\b/i.test(body));
  const code = message?.body.match(/\b\d{6}\b/);
  if (message && code) {
    showBanner(
      `Your code is ${code[0]}`,
      `Sent to ${message.to}`,
      undefined,
      TYPING_MS,
    );
  }
}

new PerformanceObserver(observed => {
  const calls = observed.getEntries() as PerformanceResourceTiming[];
  if (calls.some(call => ASKS_FOR_CODE.test(call.name) && succeeded(call))) {
    showNewestCode().catch(console.warn);
  }
}).observe({ type: 'resource' });

function succeeded({ responseStatus }: PerformanceResourceTiming): boolean {
  return responseStatus >= 200 && responseStatus < 300;
}
