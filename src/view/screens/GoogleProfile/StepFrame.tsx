import type { GoogleChannel } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Hero, Screen, Text, layout } from '../../elements';
import {
  GoogleStatusPill,
  OutsideLink,
  SyncFailure,
  UnlinkButton,
  googleStepWords,
} from '../Share/Channels';

export const TITLE = 'Google Business Profile';

export interface StepProps {
  google: GoogleChannel;
}

export function StepFrame({
  google,
  footer,
  children,
}: StepProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { title, detail } = googleStepWords[google.step];
  return (
    <Screen
      title={TITLE}
      footer={footer}
      hero={
        <Hero>
          <View>
            <GoogleStatusPill status={google.status} />
          </View>
          <Text variant="total" color="white" role="heading" centered>
            {title}
          </Text>
          <Text variant="support" color="muted" centered>
            {detail}
          </Text>
        </Hero>
      }
    >
      {google.failure !== null && (
        <SyncFailure channel="google" reason={google.failure} />
      )}
      {children}
      <View style={layout.grow} />
      <UnlinkButton channel="google" />
    </Screen>
  );
}

export function GoogleSiteLink({ label }: { label: string }): ReactElement {
  return <OutsideLink label={label} url="https://business.google.com/" />;
}
