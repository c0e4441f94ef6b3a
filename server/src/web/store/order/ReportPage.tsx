import {
  MAX_EVIDENCE_PHOTOS,
  photoSides,
  whatReportingDoes,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { FormErrors, TextArea, TextField } from '../../parts/Field';
import { Notice } from '../../parts/Notice';
import { Thumb } from '../../parts/Thumb';
import { OrderStep, type OrderProps } from './OrderStep';

interface ReportPageProps extends OrderProps {
  form: Form;
  /** Photos that came with a form that was refused. */
  keptPhotos: string[];
}

export function ReportPage({
  form,
  keptPhotos,
  ...order
}: ReportPageProps): VNode {
  const { token, purchase } = order;
  return (
    <OrderStep {...order} title="Report a problem">
      <h1>Report a problem</h1>
      <FormErrors form={form} beside={['reason', 'photos']} />
      <form
        class="card stack"
        method="post"
        action={`/o/${token}/report`}
        enctype="multipart/form-data"
        data-photo-side={photoSides.full}
        noValidate
      >
        <TextArea
          form={form}
          name="reason"
          label="What went wrong?"
          hint="Say what you ordered and what you got."
          rows={5}
        />
        {keptPhotos.map((url, index) => (
          <label class="kept-photo">
            <input type="checkbox" name="kept" value={url} checked />
            <Thumb url={url} />
            Send photo {index + 1}
          </label>
        ))}
        <TextField
          form={form}
          name="photos"
          label="Photos"
          hint={`Up to ${MAX_EVIDENCE_PHOTOS}. Only you, the seller and Rumfa can see them.`}
          optional
          input={{ type: 'file', accept: 'image/*', multiple: true }}
        />
        <Notice tone="info" icon="shield" title="What happens next">
          <p>{whatReportingDoes(purchase)}</p>
        </Notice>
        <button class="button">Send report</button>
      </form>
    </OrderStep>
  );
}
