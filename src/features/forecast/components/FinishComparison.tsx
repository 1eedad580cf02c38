import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schedule } from '@/features/schedule';
import { countDaysBetween } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Badge, Card, Icon, Text } from '@/shared/ui';

interface FinishComparisonProps {
  planned: Schedule;
  revised: Schedule;
  isProjectPostponed: boolean;
}

export function FinishComparison({
  planned,
  revised,
  isProjectPostponed,
}: FinishComparisonProps): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const format = useFormatters();
  const count = countDaysBetween(planned.finishDate, revised.finishDate);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-end gap-x-3 gap-y-2">
        <View>
          <Text variant="label">{t('preview.plannedFinish')}</Text>
          <Text variant="title" color="muted-foreground">
            {format.date(planned.finishDate)}
          </Text>
        </View>
        <View className="pb-1.5">
          <Icon icon={ArrowRight} />
        </View>
        <View>
          <Text variant="label">{t('preview.newFinish')}</Text>
          <Text variant="title">{format.date(revised.finishDate)}</Text>
        </View>
        <View className="pb-1">
          {count > 0 ? (
            <Badge
              tone="warning"
              label={t('preview.later', { days: t('common:dayCount', { count }) })}
            />
          ) : (
            <Badge tone="success" label={t('preview.sameDay')} />
          )}
        </View>
      </View>
      {isProjectPostponed && (
        <Text variant="secondary">
          {t('preview.startMoves', { date: format.date(revised.startDate) })}
        </Text>
      )}
    </Card>
  );
}
