import type { Feature } from '../../feature';

export const payLinksFeature: Feature = {};
