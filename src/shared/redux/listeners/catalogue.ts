import type { Area } from '../types';

export const catalogueArea: Area = {};
