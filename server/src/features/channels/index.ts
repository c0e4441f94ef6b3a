import type { Feature } from '../../feature';

export const channelsFeature: Feature = {};
