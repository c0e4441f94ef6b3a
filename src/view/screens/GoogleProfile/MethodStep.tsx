import {
  formatPhone,
  type IconName,
  type VerificationMethod,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { useStartVerificationMutation } from '../../../shared/services/channelService';
import { MenuGroup, MenuEntry, Notice, toast } from '../../elements';
import { CheckAgain } from '../Share/Channels';
import { GoogleSiteLink, StepFrame, type StepProps } from './StepFrame';

export const methodLooks: Record<
  VerificationMethod['kind'],
  { title: string; icon: IconName }
> = {
  instant: { title: 'Verify now, with no code', icon: 'check' },
  sms: { title: 'Text message', icon: 'chat' },
  call: { title: 'Phone call', icon: 'call' },
  email: { title: 'E-mail', icon: 'mail' },
  post: { title: 'Postcard', icon: 'truck' },
};

export function MethodList({
  label,
  methods,
}: {
  label: string;
  methods: VerificationMethod[];
}): ReactElement {
  const online = useOnline();
  const [start, { isLoading }] = useStartVerificationMutation();
  return (
    <MenuGroup label={label}>
      {methods.map(method => (
        <MenuEntry
          key={method.kind + method.to}
          {...methodLooks[method.kind]}
          typed
          detail={formatPhone(method.to) || undefined}
          disabled={!online || isLoading}
          onPress={() =>
            start(method)
              .unwrap()
              .then(() => toast.done('Google has your request'), toast.failed)
          }
        />
      ))}
    </MenuGroup>
  );
}

export function MethodStep({ google }: StepProps): ReactElement {
  return (
    <StepFrame google={google}>
      {google.methods.length > 0 ? (
        <MethodList label="Get a code by" methods={google.methods} />
      ) : (
        <Notice
          tone="info"
          title="Finish on Google’s site"
          detail="Google offers no code for this business. It may ask you for a short video of your work."
        />
      )}
      <GoogleSiteLink label="Verify on Google’s site" />
      <CheckAgain channel="google" busy={google.working} />
    </StepFrame>
  );
}
