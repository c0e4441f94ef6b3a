export { claimStock, releaseStock, renewClaims, takeStock } from './claims';
export { findShortages, needsOf, sameUnit } from './shortages';
