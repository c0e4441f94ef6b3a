const ROUND_TOPS = [10, 12, 16, 20, 24, 30, 40, 50, 60, 80];
const LOWEST_TOP_KOBO = 1000_00;

/** The least round amount that holds every value, and has a round half. */
export function topOfScale(kobos: number[]): number {
  const most = Math.max(LOWEST_TOP_KOBO, ...kobos);
  const magnitude = 10 ** (String(most).length - 2);
  return magnitude * (ROUND_TOPS.find(top => top * magnitude >= most) ?? 100);
}

const UNITS = ['', 'k', 'm', 'bn', 'tn'];

/** A round amount for an axis: `₦250k`. */
export function shortNaira(kobo: number): string {
  const naira = kobo / 100;
  const thousands = Math.floor((String(naira).length - 1) / 3);
  return `₦${naira / 1000 ** thousands}${UNITS[thousands]}`;
}

/** Which of `count` evenly spread points is nearest to a share of the way along. */
export function nearestPoint(share: number, count: number): number {
  return Math.round(Math.min(Math.max(share, 0), 1) * (count - 1));
}
