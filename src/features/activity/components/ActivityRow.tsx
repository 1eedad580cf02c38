import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Inbox from 'lucide-react-native/icons/inbox';
import Package from 'lucide-react-native/icons/package';
import Wallet from 'lucide-react-native/icons/wallet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRow } from '@/shared/sync';
import { ListRow, type IconComponent, type Tone } from '@/shared/ui';

import { KIND_TRAITS, type ActivityEntry, type ActivityTopic } from '../domain/activity';
import type { ActivityText } from '../hooks/useActivityText';

const APPEARANCES: Record<ActivityTopic | 'mailbox', { icon: IconComponent; tone: Tone }> = {
  dates: { icon: CalendarDays, tone: 'info' },
  proposals: { icon: HardHat, tone: 'accent' },
  orders: { icon: Package, tone: 'neutral' },
  money: { icon: Wallet, tone: 'success' },
  mailbox: { icon: Inbox, tone: 'neutral' },
};

/** Opens the item that `entry` is about, if there is one. */
export function ActivityRow({
  entry,
  text,
}: {
  entry: ActivityEntry;
  text: ActivityText;
}): ReactNode {
  const navigation = useNavigation();
  const item = useRow('item', entry.subjectId);
  return (
    <ListRow
      {...APPEARANCES[entry.source === 'mailbox' ? 'mailbox' : KIND_TRAITS[entry.kind].topic]}
      {...text}
      onPress={item && (() => navigation.navigate('ItemDetail', { itemId: item.id }))}
    />
  );
}
