import {
  DAY_MS,
  lagosDay,
  type Fulfilment,
  type Home,
  type IconName,
  type Tone,
} from '@rumfa/contract';
import { formatDay } from '../../../shared/utils/formatDay';

export type WaitingOrder = Home['needsAction'][number];

const tasks: Record<Fulfilment, { icon: IconName; verb: string }> = {
  delivery: { icon: 'truck', verb: 'Ship' },
  pickup: { icon: 'bag', verb: 'Have ready' },
  service: { icon: 'calendar', verb: 'Finish' },
};

/** What the seller has to do about an order, as of a Lagos day. */
export function orderTask(
  { status, fulfilment, shipBy }: WaitingOrder,
  today: string,
): { icon: IconName; tone: Tone; words: string } {
  if (status === 'disputed') {
    return { icon: 'alert', tone: 'bad', words: 'Answer a reported problem' };
  }
  const { icon, verb } = tasks[fulfilment];
  const due = lagosDay(shipBy ?? today);
  if (due < today) {
    return { icon, tone: 'bad', words: `Late: was due ${formatDay(due)}` };
  }
  const daysLeft = (Date.parse(due) - Date.parse(today)) / DAY_MS;
  const soon = ['today', 'by tomorrow'][daysLeft];
  return {
    icon,
    tone: soon ? 'waiting' : 'info',
    words: `${verb} ${soon ?? `by ${formatDay(due)}`}`,
  };
}
