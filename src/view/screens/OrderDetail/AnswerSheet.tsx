import { disputeAnswerSchema } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StatementSheet } from '../../elements/order';
import type { ActionSheetProps } from './actionProps';

export function AnswerSheet({
  order: { ref, dispute },
  perform,
  ...sheet
}: ActionSheetProps): ReactElement {
  return (
    <StatementSheet
      {...sheet}
      title="Give your side"
      intro="Rumfa reads both sides and this order’s chat before deciding. A waybill, or a photo of what you sent, helps most."
      label="What happened"
      wordsSchema={disputeAnswerSchema.shape.response}
      earlier={{
        words: dispute?.sellerResponse ?? '',
        photos: dispute?.sellerEvidence ?? [],
      }}
      evidenceRoute={`/api/orders/${ref}/evidence`}
      sendLabel="Send your side"
      onSend={(response, photos) =>
        perform(
          { action: 'answer', data: { response, photos } },
          'Your side was sent',
        )
      }
    />
  );
}
