import type { Feature } from '../../feature';

export const spreadsheetsFeature: Feature = {};
