export { PermissionBanner } from './components/PermissionBanner';
export { useNotificationPermission } from './hooks/useNotificationPermission';
