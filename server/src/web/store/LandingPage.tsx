import {
  HOW_PROTECTION_WORKS,
  formatPercent,
  type IconName,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Context } from '../../context';
import { Document } from '../parts/Document';
import { Icon } from '../parts/Icon';
import { Section } from '../parts/Section';
import { TopBar } from '../parts/TopBar';
import { Footer } from './Footer';
import { LinkPreview, previewImage } from './LinkPreview';

const TITLE = 'Rumfa: buy from small sellers, safely';
const PROMISE =
  'Order from Nigeria’s small businesses. On a protected order, you pay Rumfa first, and the seller is paid later.';

const steps: [IconName, string, string][] = [
  [
    'card',
    'You pay Rumfa',
    'Open a seller’s link, choose, and pay by card or bank transfer.',
  ],
  [
    'truck',
    'The seller sends it',
    'They can see that the money is real. No screenshots needed.',
  ],
  ['check', 'You confirm', 'Tap “I received it” and the seller is paid.'],
];

export function LandingPage({ ctx }: { ctx: Context }): VNode {
  const preview = (
    <LinkPreview
      title={TITLE}
      description={PROMISE}
      url={`${ctx.settings.publicUrl}/`}
      image={previewImage(ctx, [])}
    />
  );
  return (
    <Document title={TITLE} head={preview} listed>
      <TopBar />
      <main>
        <div class="hero dark">
          <div class="wrap welcome">
            <h1>
              Buy from small sellers, <em>safely</em>
            </h1>
            <p>{PROMISE}</p>
            <a class="button" href="/find">
              Find my order
            </a>
            <span class="emblem">
              <Icon name="shield" />
            </span>
          </div>
        </div>
        <div class="wrap stack">
          <ol class="about">
            {steps.map(([icon, title, detail]) => (
              <li class="card step">
                <Icon name={icon} />
                <h2>{title}</h2>
                <p class="quiet">{detail}</p>
              </li>
            ))}
          </ol>
          <div class="about">
            <Section title="How protection works">
              <p>{HOW_PROTECTION_WORKS}</p>
            </Section>
            <Section title="For sellers">
              <p>
                List what you sell in the Rumfa app, and share your store by
                WhatsApp or QR code. Transfers are confirmed for you, an
                assistant answers price questions, and payouts go to your bank.
              </p>
              <p>
                Your store is free. We keep{' '}
                {formatPercent(ctx.settings.feeBasisPoints)} of each sale.
              </p>
            </Section>
          </div>
        </div>
      </main>
      <Footer />
    </Document>
  );
}
