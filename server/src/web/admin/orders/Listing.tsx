import type { VNode } from 'preact';
import type { OrderFile } from '../../../features/desk';
import { OrderLines, Total } from '../../parts/OrderLines';
import { PhotoLinks } from '../../parts/PhotoLinks';
import { Section } from '../../parts/Section';

/** What the buyer saw when they ordered, whatever the seller has changed since. */
export function Listing({ listing, order }: OrderFile): VNode {
  return (
    <Section title="As it was bought">
      <div class="ruled">
        {listing.map(line => (
          <div class="bought">
            <OrderLines lines={[line]} />
            {line.description && (
              <p class="side typed written">{line.description}</p>
            )}
            <PhotoLinks of={line.nameSnapshot} urls={line.photos} />
          </div>
        ))}
      </div>
      <Total kobo={order.totalKobo} />
    </Section>
  );
}
