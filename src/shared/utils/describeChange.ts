import type { IconName, Tone } from '@rumfa/contract';

/** How a figure compares with that of the period before. */
export function describeChange(
  now: number,
  before: number,
): { label: string; tone: Tone; icon?: IconName } {
  if (now === before) {
    return { label: 'No change', tone: 'neutral' };
  }
  const percent = (Math.abs(now - before) * 100) / before;
  return now > before
    ? { label: `Up ${sizeOf(percent)}`, tone: 'good', icon: 'up' }
    : { label: `Down ${sizeOf(percent)}`, tone: 'bad', icon: 'down' };
}

function sizeOf(percent: number): string {
  if (percent === Infinity) {
    return 'from 0';
  }
  if (percent < 1) {
    return '<1%';
  }
  // Rounded down, so that "Down 100%" always means nothing was sold.
  return percent >= 1000 ? '999%+' : `${Math.floor(percent)}%`;
}
