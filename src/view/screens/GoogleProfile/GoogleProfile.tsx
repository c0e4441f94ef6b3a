import type { GoogleChannel, GoogleStep } from '@rumfa/contract';
import type { ComponentType, ReactElement } from 'react';
import { useChannels } from '../../../shared/services/channelService';
import { Pending, Screen } from '../../elements';
import { LinkPrompt } from '../Share/Channels';
import { CodeStep } from './CodeStep';
import { DetailsStep } from './DetailsStep';
import { ChooseListingStep, ClaimedStep } from './ListingSteps';
import { MethodStep } from './MethodStep';
import { AtGoogleStep, CreatingStep, VerifiedStep } from './StandingSteps';
import { TITLE } from './StepFrame';

const STEPS: Record<GoogleStep, ComponentType<{ google: GoogleChannel }>> = {
  give_details: DetailsStep,
  fix_details: DetailsStep,
  removed: DetailsStep,
  creating: CreatingStep,
  choose_listing: ChooseListingStep,
  claimed: ClaimedStep,
  unverified: MethodStep,
  verification_failed: MethodStep,
  enter_code: CodeStep,
  in_review: AtGoogleStep,
  duplicate: AtGoogleStep,
  suspended: AtGoogleStep,
  verified: VerifiedStep,
};

export function GoogleProfileScreen(): ReactElement {
  const channels = useChannels();
  const google = channels.data?.google;
  if (google?.link === 'linked') {
    const Step = STEPS[google.step];
    return <Step google={google} />;
  }
  return (
    <Screen title={TITLE}>
      {google ? (
        <LinkPrompt channel="google" link={google.link} />
      ) : (
        <Pending query={channels} />
      )}
    </Screen>
  );
}
