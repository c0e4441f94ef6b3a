import { type Dispute } from '@rumfa/contract';
import type { VNode } from 'preact';
import { PhotoLinks } from './PhotoLinks';

interface SideProps {
  title: string;
  statement: string | null;
  photos: string[];
}

function Side({ title, statement, photos }: SideProps): VNode {
  return (
    <div class="side">
      <h3 class="label">{title}</h3>
      <p class={statement ? 'typed written' : 'quiet'}>
        {statement ?? 'No answer so far.'}
      </p>
      <PhotoLinks of={title} urls={photos} />
    </div>
  );
}

export function DisputeSides({
  dispute,
  buyerTitle,
}: {
  dispute: Dispute;
  buyerTitle: string;
}): VNode {
  return (
    <div class="sides">
      <Side
        title={buyerTitle}
        statement={dispute.reason}
        photos={dispute.buyerEvidence}
      />
      <Side
        title="The seller’s answer"
        statement={dispute.sellerResponse}
        photos={dispute.sellerEvidence}
      />
    </div>
  );
}
