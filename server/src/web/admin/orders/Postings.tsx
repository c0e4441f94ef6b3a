import { formatNaira } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { LedgerAccount } from '../../../db/tables/money';
import type { OrderFile } from '../../../features/desk';
import type { Posting } from '../../../features/ledger';
import { Section } from '../../parts/Section';
import { stampOf } from '../wording';

const accountNames: Record<LedgerAccount, string> = {
  processor: 'Processor',
  crypto: 'Crypto wallet',
  buyers: 'Owed to buyer',
  held: 'Held',
  held_fees: 'Held fee',
  unfunded: 'Unfunded',
  available: 'Store’s balance',
  paying_out: 'Paying out',
  debt: 'Store’s debt',
  fees: 'Our fees',
  costs: 'Our costs',
};

function Movement({ first, legs }: { first: Posting; legs: Posting[] }): VNode {
  const [kind = ''] = first.cause.split(':');
  return (
    <tbody>
      <tr>
        <th colSpan={3} scope="rowgroup">
          <span class="spread">
            <span class="cause">
              {kind.replaceAll('_', ' ')}
              {!first.orderId && ' (all its orders)'}
            </span>
            <span class="quiet">{stampOf(first.at)}</span>
          </span>
        </th>
      </tr>
      {legs.map(leg => (
        <tr>
          <td>{accountNames[leg.fromAccount]}</td>
          <td>{accountNames[leg.toAccount]}</td>
          <td class="amount">{formatNaira(leg.amountKobo)}</td>
        </tr>
      ))}
    </tbody>
  );
}

export function Postings({ postings }: OrderFile): VNode {
  const firsts = postings.filter(
    ({ cause }, index) => cause !== postings[index - 1]?.cause,
  );
  return (
    <Section title="Postings">
      {postings.length === 0 ? (
        <p class="quiet">No money has entered the books for this order.</p>
      ) : (
        <table class="postings">
          <thead>
            <tr>
              {['From', 'To', 'Amount'].map(name => (
                <th class="label" scope="col">
                  {name}
                </th>
              ))}
            </tr>
          </thead>
          {firsts.map(first => (
            <Movement
              first={first}
              legs={postings.filter(({ cause }) => cause === first.cause)}
            />
          ))}
        </table>
      )}
    </Section>
  );
}
