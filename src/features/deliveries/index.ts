import { DeliveriesScreen } from './screens/DeliveriesScreen';
import { DeliveryCheckInScreen } from './screens/DeliveryCheckInScreen';

export { CheckInButton } from './components/CheckInButton';
export { DeliveriesSection } from './components/DeliveriesSection';
export { ItemDeliverySection } from './components/ItemDeliverySection';
export { default as deliveriesStrings } from './locales/en.json';

export const deliveriesRoutes = {
  Deliveries: DeliveriesScreen,
  DeliveryCheckIn: DeliveryCheckInScreen,
};
