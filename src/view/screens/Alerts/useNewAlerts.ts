import { useIsFocused } from '@react-navigation/native';
import type { Alert } from '@rumfa/contract';
import { useEffect, useState } from 'react';
import { useMarkAlertsSeenMutation } from '../../../shared/services/alertService';
import { useHome } from '../../../shared/services/homeService';

/**
 * Clears the badge once the server's `latest` alerts are on screen, and gives
 * the ids of those that were new, so that they stay marked for this visit.
 */
export function useNewAlerts(latest: Alert[] | undefined): Set<string> {
  const [markSeen] = useMarkAlertsSeenMutation();
  const [newIds, setNewIds] = useState(new Set<string>());
  const { data: home, error, isFetching } = useHome();
  const badgeShows = !isFetching && !error && Boolean(home?.unseenAlerts);
  const focused = useIsFocused();

  useEffect(() => {
    if (focused && badgeShows && latest) {
      const unseen = latest.filter(alert => !alert.seen).map(({ id }) => id);
      setNewIds(known => new Set([...known, ...unseen]));
      void markSeen({});
    }
  }, [badgeShows, focused, latest, markSeen]);

  return newIds;
}
