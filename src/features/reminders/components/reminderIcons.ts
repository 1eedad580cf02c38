import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IconComponent } from '@/shared/ui';

import type { SuggestionId } from '../domain/suggestions';

const SUGGESTION_ICONS: Partial<Record<SuggestionId, IconComponent>> = {
  alarmBatteries: AlarmSmoke,
  alarmReplacement: AlarmSmoke,
  alarmTest: AlarmSmoke,
  bathroomFan: Fan,
  caulk: Droplets,
  chimney: Flame,
  dishwasherFilter: Droplets,
  dryerDuct: WashingMachine,
  fireExtinguisher: Flame,
  furnaceFilter: Fan,
  gutters: Leaf,
  heatingService: Flame,
  hoodFilter: Fan,
  refrigeratorCoils: Refrigerator,
  refrigeratorFilter: Refrigerator,
  sumpPump: Droplets,
  washerHoses: WashingMachine,
  waterHeater: Droplets,
  waterShutoff: Droplets,
};

export function getReminderIcon(suggestionId: string | null): IconComponent {
  return SUGGESTION_ICONS[suggestionId as SuggestionId] ?? Wrench;
}
