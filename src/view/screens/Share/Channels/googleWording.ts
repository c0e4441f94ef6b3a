import type { GoogleStep } from '@rumfa/contract';

export const googleStepWords: Record<
  GoogleStep,
  { title: string; detail: string }
> = {
  give_details: {
    title: 'Set up your profile',
    detail:
      'Google lists businesses that meet customers in person. One that sells only online cannot have a profile.',
  },
  creating: {
    title: 'Setting up your profile',
    detail: 'You can leave this screen. Rumfa carries on without you.',
  },
  choose_listing: {
    title: 'Is your store already on Google?',
    detail:
      'Your Google account manages these profiles. Choose your store’s, so that it is not listed twice.',
  },
  unverified: {
    title: 'Verify your business',
    detail: 'Google shows your profile once you prove the business is yours.',
  },
  enter_code: {
    title: 'Enter Google’s code',
    detail: 'Type it only here or on Google. Never give it to a caller.',
  },
  in_review: {
    title: 'Google is reviewing it',
    detail: 'This can take a few days. You get an alert once it is verified.',
  },
  verified: {
    title: 'Your store is on Google',
    detail: 'People can find it on Search and Maps.',
  },
  fix_details: {
    title: 'Correct your details',
    detail:
      'Or make the profile on Google’s own site, then send this form again and Rumfa will find it.',
  },
  claimed: {
    title: 'Someone else manages this business',
    detail: 'If it is yours, ask for access. Check again once you have it.',
  },
  removed: {
    title: 'Your profile is gone from Google',
    detail: 'Send your details again, and Rumfa finds or makes another.',
  },
  verification_failed: {
    title: 'Verification did not work',
    detail: 'The code ran out or was wrong too often. Ask for a new one.',
  },
  duplicate: {
    title: 'Google already lists this business',
    detail:
      'On Google’s site, ask for access to that profile and remove this one. Then check again.',
  },
  suspended: {
    title: 'Google has suspended your profile',
    detail: 'It is hidden for now. Read why, and appeal, on Google’s site.',
  },
};
