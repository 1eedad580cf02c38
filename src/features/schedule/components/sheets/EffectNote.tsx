import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

/** States an edit's consequence before it is saved. */
export function EffectNote({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-info-fill px-3.5 py-3">
      <Icon icon={CalendarClock} color="info" size={18} />
      <Text variant="secondaryStrong" color="info" aria-live="polite" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
