import {
  formatDateAndTime,
  nextOpening,
  type IconName,
  type Tone,
} from '@rumfa/contract';
import { useMyStore } from '../redux/hooks';
import { useClock } from './useClock';

interface StoreStanding {
  kind: 'open' | 'closed' | 'paused' | 'suspended' | 'deleting';
  label: string;
  tone: Tone;
  notice?: { icon: IconName; title: string; detail: string };
}

const deleting: StoreStanding = {
  kind: 'deleting',
  label: 'Being deleted',
  tone: 'bad',
  notice: {
    icon: 'trash',
    title: 'Your account is being deleted',
    detail:
      'Your store takes no new orders. It is erased as soon as its open orders and payouts end.',
  },
};

const suspended: StoreStanding = {
  kind: 'suspended',
  label: 'Suspended',
  tone: 'bad',
  notice: {
    icon: 'lock',
    title: 'Rumfa has suspended your store',
    detail:
      'It takes no new orders and payouts are on hold. You can still finish orders that are paid.',
  },
};

const paused: StoreStanding = {
  kind: 'paused',
  label: 'Paused',
  tone: 'waiting',
  notice: {
    icon: 'pause',
    title: 'Your store is paused',
    detail: 'Buyers can look, but cannot order until you resume.',
  },
};

function closedUntil(opensAt: number): StoreStanding {
  const opening = formatDateAndTime(opensAt);
  return {
    kind: 'closed',
    label: 'Closed now',
    tone: 'info',
    notice: {
      icon: 'clock',
      title: 'Outside your opening hours',
      detail: `Buyers can look now, and order from ${opening}.`,
    },
  };
}

/** Whether the store takes orders. Hours follow the phone's clock, so they hold offline. */
export function useStoreStanding(): StoreStanding {
  const store = useMyStore();
  const opensAt = useClock(now =>
    store.openingHours
      ? nextOpening(store.openingHours, now)?.getTime()
      : undefined,
  );
  if (store.deletionRequestedAt) {
    return deleting;
  }
  if (store.suspended) {
    return suspended;
  }
  if (store.paused) {
    return paused;
  }
  return opensAt
    ? closedUntil(opensAt)
    : { kind: 'open', label: 'Taking orders', tone: 'good' };
}
