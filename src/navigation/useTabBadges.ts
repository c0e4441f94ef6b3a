import { useHome } from '../shared/services/homeService';

export interface TabBadge {
  count: number;
  /** Follows the count when the tab is spoken. */
  meaning: string;
}

export function useTabBadges(): Record<string, TabBadge> {
  const { data: home } = useHome();
  if (!home) {
    return {};
  }
  return {
    Home: { count: home.unseenAlerts, meaning: 'new' },
    Orders: { count: home.needsActionCount, meaning: 'to handle' },
    Chats: { count: home.unreadChats, meaning: 'unread' },
  };
}
