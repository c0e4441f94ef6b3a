export { newClaims, releaseStock, renewClaims, takeStock } from './claims';
export { findShortages, needsOf, sameUnit, type Shortage } from './shortages';
