import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text } from '@/shared/ui';

const BENEFITS = [
  { key: 'schedule', icon: CalendarCheck, tone: 'info' },
  { key: 'deliveries', icon: Truck, tone: 'warning' },
  { key: 'records', icon: House, tone: 'success' },
] as const;

export function Benefits(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <View className="gap-3">
      {BENEFITS.map(({ key, icon, tone }) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`benefits.${key}.title`)}</Text>
            <Text variant="secondary">{t(`benefits.${key}.message`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
