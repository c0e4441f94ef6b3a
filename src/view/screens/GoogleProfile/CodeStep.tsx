import { formatPhone, googleCodeSchema } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useEnterGoogleCodeMutation } from '../../../shared/services/channelService';
import { Card, TextField, ValueRow, useSchemaForm } from '../../elements';
import { OnlineSubmit } from '../../elements/store';
import { MethodList, methodLooks } from './MethodStep';
import { GoogleSiteLink, StepFrame, type StepProps } from './StepFrame';

export function CodeStep({ google }: StepProps): ReactElement {
  const { codeSentBy, methods } = google;
  const [enter] = useEnterGoogleCodeMutation();
  const form = useSchemaForm(googleCodeSchema, { code: '' }, code =>
    enter(code).unwrap(),
  );
  return (
    <StepFrame
      google={google}
      footer={<OnlineSubmit form={form} label="Verify" />}
    >
      <Card>
        {codeSentBy && (
          <ValueRow
            label={`${methodLooks[codeSentBy.kind].title} to`}
            value={formatPhone(codeSentBy.to)}
          />
        )}
        <TextField
          control={form.control}
          name="code"
          label="Code from Google"
          icon="lock"
          keyboardType="number-pad"
          autoComplete="one-time-code"
          onSubmitEditing={form.submit}
        />
      </Card>
      {methods.length > 0 ? (
        <MethodList label="No code? Ask again by" methods={methods} />
      ) : (
        <GoogleSiteLink label="Get a new code on Google’s site" />
      )}
    </StepFrame>
  );
}
