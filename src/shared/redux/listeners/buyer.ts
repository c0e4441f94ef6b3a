import type { Area } from '../types';

export const buyerArea: Area = {};
