import { useLocalQuery } from './useLocalQuery';

export const useUnreadCount = () =>
  useLocalQuery(['unreadCount'], ({ notifications }) => notifications.countUnread()).data ?? 0;
