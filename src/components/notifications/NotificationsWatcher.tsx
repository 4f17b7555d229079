export function NotificationsWatcher() {
  return null;
}
