import {
  channelsSchema,
  googleSteps,
  type GoogleChannel,
} from '@rumfa/contract';
import { inTurn, tapping, type Steps } from './screen';
import { long } from './words';

const sms = { kind: 'sms', to: '+2348031234567' } as const;
const methods: GoogleChannel['methods'] = [
  sms,
  { kind: 'email', to: long.email },
  { kind: 'post', to: long.address },
];
const matches = [
  { id: '1', title: long.store, address: long.address, accessUrl: '/access' },
];

/** Has the server report this much of the Google channel. */
const at = (
  google: Partial<GoogleChannel> & Pick<GoogleChannel, 'step'>,
  shown: string,
) =>
  inTurn(async ({ page, launch, seller }) => {
    const real = await seller.get('/api/channels');
    const json = channelsSchema.parse({
      ...real,
      google: { ...real.google, ...google, status: googleSteps[google.step] },
    });
    await page.route(/api\/channels$/, route => route.fulfill({ json }));
    await launch(seller, 'channels');
  }, tapping(/^Google Business Profile/, shown));

/** One step for each layout that follows the first. */
export const laterGoogleSteps: Record<string, Steps> = {
  'failed to create': at(
    { step: 'creating', failure: 'Google did not answer' },
    'Rumfa carries on',
  ),
  'wrong details': at(
    { step: 'fix_details', problem: 'Google cannot find that address' },
    'cannot find that address',
  ),
  choosing: at({ step: 'choose_listing', matches }, 'None of these'),
  claimed: at({ step: 'claimed', matches }, 'That is not my business'),
  unverified: at({ step: 'unverified', methods }, 'Get a code by'),
  code: at({ step: 'enter_code', methods, codeSentBy: sms }, 'No code?'),
  'in review': at({ step: 'in_review' }, 'This can take a few days'),
  verified: at(
    { step: 'verified', services: 1, mapsUrl: '/maps' },
    '1 service',
  ),
};
