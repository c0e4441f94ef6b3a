import type { Feature } from '../../feature';

export const refundsFeature: Feature = {};
