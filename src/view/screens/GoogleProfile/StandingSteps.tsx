import { countOf, type GoogleChannel } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Bone, Card, MenuGroup, MenuEntry, Skeleton } from '../../elements';
import { CheckAgain, OutsideLink } from '../Share/Channels';
import { GoogleSiteLink, StepFrame, type StepProps } from './StepFrame';

export function CreatingStep({ google }: StepProps): ReactElement {
  return (
    <StepFrame google={google}>
      {google.failure === null && (
        <Skeleton>
          <Card>
            <Bone width="60%" />
            <Bone />
            <Bone width="40%" />
          </Card>
        </Skeleton>
      )}
    </StepFrame>
  );
}

/** For the steps at which only Google, or the seller at Google, can act. */
export function AtGoogleStep({ google }: StepProps): ReactElement {
  return (
    <StepFrame google={google}>
      <GoogleSiteLink label="Open Google’s site" />
      <CheckAgain channel="google" busy={google.working} />
    </StepFrame>
  );
}

function servicesNote({ services, failure, working }: GoogleChannel): string {
  if (failure !== null || (working && services === null)) {
    return 'Your latest changes have not reached Google yet';
  }
  return services === null
    ? 'Google takes no services for this kind of business'
    : 'Names and prices follow your changes';
}

export function VerifiedStep({ google }: StepProps): ReactElement {
  const { services, mapsUrl } = google;
  return (
    <StepFrame google={google}>
      <MenuGroup label="From your catalogue">
        <MenuEntry
          icon="calendar"
          title={countOf(services ?? 0, 'service')}
          detail={servicesNote(google)}
        />
        <MenuEntry
          icon="box"
          tone="neutral"
          title="Products stay in your store"
          detail="People reach them by the link on your profile"
        />
      </MenuGroup>
      {mapsUrl !== null && (
        <OutsideLink label="See it on Google" url={mapsUrl} />
      )}
      <GoogleSiteLink label="Add photos and hours" />
    </StepFrame>
  );
}
