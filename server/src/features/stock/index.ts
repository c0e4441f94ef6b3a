export { newClaims, releaseStock, renewClaims, takeStock } from './claims';
export { findShortages, needsOf, sameUnit } from './shortages';
