import type { Feature } from '../../feature';

export const disputesFeature: Feature = {};
