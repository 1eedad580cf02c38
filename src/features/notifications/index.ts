export { NotificationEffects } from './components/NotificationEffects';
export { NotificationSettingsSection } from './components/NotificationSettingsSection';
export type { NotificationCategory } from './domain/categories';
export { buildAppLink, getMorningTime } from './domain/notificationFields';
export { useHomeNotifications } from './hooks/useHomeNotifications';
export { useMutedCategories } from './hooks/useMutedCategories';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export {
  useScheduledNotifications,
  type NotificationSource,
} from './hooks/useScheduledNotifications';
export { default as notificationsStrings } from './locales/en.json';
