import { sizedPhoto } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { OrderFile } from '../../../features/desk';
import { OrderLines, Total } from '../../parts/OrderLines';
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
            <div class="evidence">
              {line.photos.map((url, index) => (
                <a class="thumb" href={url} target="_blank">
                  <img
                    src={sizedPhoto(url, 'thumb')}
                    alt={`${line.nameSnapshot}: photo ${index + 1}`}
                  />
                </a>
              ))}
            </div>
          </div>
        ))}
      </div>
      <Total kobo={order.totalKobo} />
    </Section>
  );
}
