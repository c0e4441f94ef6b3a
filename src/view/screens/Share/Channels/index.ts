export { ChannelsSection } from './ChannelsSection';
export { GoogleStatusPill } from './GoogleCard';
export { googleStepWords } from './googleWording';
export { LinkPrompt } from './LinkPrompt';
export { OutsideLink } from './OutsideLink';
export { CheckAgain, SyncFailure } from './Retry';
export { UnlinkButton } from './UnlinkButton';
