import { useNotificationNavigation } from '@/hooks/notifications/use-notification-navigation';

export function NotificationNavigator(): null {
  useNotificationNavigation();
  return null;
}
