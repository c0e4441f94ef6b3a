import type { Feature } from '../../feature';

export const checkoutFeature: Feature = {};
