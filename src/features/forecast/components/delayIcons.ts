import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';

import type { IconComponent } from '@/shared/ui';

import type { Delay } from '../domain/forecast';

export function getDelayIcon(delay: Delay): IconComponent {
  if (delay.kind !== 'item') return ClockAlert;
  return delay.arrival.kind === 'unordered' ? ShoppingCart : Truck;
}
