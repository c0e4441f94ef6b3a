import { HOW_PROTECTION_WORKS, formatPercent } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Settings } from '../../context';
import { Document } from '../parts/Document';
import { Headline } from '../parts/Headline';
import { Notice } from '../parts/Notice';
import { Section } from '../parts/Section';
import { TopBar } from '../parts/TopBar';

type Answers = Record<string, string>;

const forBuyers: Answers = {
  'How is my money protected?': HOW_PROTECTION_WORKS,
  'My order is wrong, or has not come':
    'Open your order’s link and tap “Report a problem”. It works once the order is sent or late, and stops when you confirm or 72 hours after it is sent. So report it before then even if it is still on the road. If you and the seller cannot agree, we read both sides and the order’s chat, and decide.',
  'I want to cancel':
    'Before you pay, tap “Drop this order”. Afterwards, ask in the order’s chat: the seller can refund you until the order is complete.',
  'How long does a refund take?':
    'It goes back the way you paid, which takes 3 to 10 working days. For crypto, your order’s page gives you a link to claim it.',
  'I paid, but it still says “Awaiting payment”':
    'Do not pay again. A transfer can take some minutes to be confirmed. Money that cannot pay its order is refunded in full.',
  'The seller wants me to pay their own account':
    'Do not. We can protect only what you pay through Rumfa’s checkout.',
  'I have lost my order’s link':
    'Tap “Find my order”. We send a code to the number or e-mail that you ordered with.',
};

const forSellers = (feeBasisPoints: number): Answers => ({
  'What does Rumfa cost?': `Your store is free. We keep ${formatPercent(
    feeBasisPoints,
  )} of each paid order, which covers card and bank charges, and nothing if the order is refunded.`,
  'When am I paid?':
    'For a protected order, when the buyer confirms it, or 72 hours after you mark it shipped if they report no problem. For any other, as soon as it is paid. The money leaves for your bank about ten minutes later; crypto waits until we have changed it to naira. Payouts in the app says why any money is waiting.',
  'Who delivers, and who pays for it?':
    'You arrange delivery. Buyers pay nothing for it until you add your areas and fees in Settings, under “Delivery and pickup”.',
  'A buyer sent me a screenshot of a transfer':
    'Screenshots and bank alerts can be faked. Send an order only when the app says that it is paid.',
  'My sign-in code has not come':
    'Check the number or address, and your spam folder, then ask for a new code. Use the one that you opened your store with: any other starts a new store.',
  'My store is suspended':
    'Write to us with your store’s link to ask why, or to appeal. Your balance is kept meanwhile.',
});

function Questions({ answers }: { answers: Answers }): VNode {
  return (
    <dl class="lines">
      {Object.entries(answers).map(([question, answer]) => (
        <div>
          <dt>
            <strong>{question}</strong>
          </dt>
          <dd class="quiet">{answer}</dd>
        </div>
      ))}
    </dl>
  );
}

export function HelpPage({ settings }: { settings: Settings }): VNode {
  return (
    <Document width="narrow" title="Help and safety · Rumfa" listed>
      <TopBar />
      <main class="wrap stack">
        <div class="card">
          <Headline
            icon="shield"
            title="Help and safety"
            detail={`Write to ${settings.supportEmail}. If it is about an order, give its reference.`}
          >
            <a class="button" href={`mailto:${settings.supportEmail}`}>
              E-mail Rumfa
            </a>
          </Headline>
        </div>
        <Notice tone="waiting" icon="lock" title="Keep your codes to yourself">
          <p>
            Rumfa’s staff never ask for a sign-in code, a card PIN or your
            order’s link.
          </p>
        </Notice>
        <Section title="If you are buying">
          <Questions answers={forBuyers} />
          <a class="button outline" href="/find">
            Find my order
          </a>
        </Section>
        <Section title="If you are selling">
          <Questions answers={forSellers(settings.feeBasisPoints)} />
        </Section>
      </main>
    </Document>
  );
}
