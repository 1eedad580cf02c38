import { ReminderDetailScreen } from './screens/ReminderDetailScreen';
import { RemindersScreen } from './screens/RemindersScreen';

export { AroundTheHouseSection } from './components/AroundTheHouseSection';
export { ReminderBanners } from './components/ReminderBanners';
export { ReminderNotifications } from './components/ReminderNotifications';
export { getDueDate, sortNewestFirst } from './domain/dueDates';
export { listOwnedProducts, type OwnedProduct } from './domain/ownedProducts';
export { default as remindersStrings } from './locales/en.json';

export const remindersRoutes = {
  Reminders: { screen: RemindersScreen, linking: 'reminders' },
  ReminderDetail: { screen: ReminderDetailScreen, linking: 'reminders/:reminderId' },
};
