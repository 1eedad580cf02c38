import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysLate, createOrderTimingLookup, type Schedule } from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useRowsBy } from '@/shared/sync';
import { Badge, CardList, ListRow, Section } from '@/shared/ui';

const MAX_ROW_COUNT = 20;

interface MovedOrderDatesProps {
  projectId: string;
  before: Schedule;
  after: Schedule;
}

/** The soonest order-by dates that differ between the two schedules. */
export function MovedOrderDates({ projectId, before, after }: MovedOrderDatesProps): ReactNode {
  const { t } = useTranslation('proposals');
  const format = useFormatters();
  const today = useToday();
  const getOldTiming = createOrderTimingLookup(before, today);
  const getNewTiming = createOrderTimingLookup(after, today);
  const moves = useRowsBy('item', 'projectId', projectId)
    .filter(item => item.status === 'to_order')
    .flatMap(item => {
      const [oldDate, timing] = [getOldTiming(item)?.orderByDate, getNewTiming(item)];
      return oldDate && timing && oldDate !== timing.orderByDate ? { item, oldDate, timing } : [];
    })
    .sort((first, second) => first.timing.daysUntilOrderBy - second.timing.daysUntilOrderBy);
  if (moves.length === 0) return null;

  const countValues = { shownCount: MAX_ROW_COUNT, totalCount: moves.length };
  return (
    <Section
      title={t('orderDates.title')}
      caption={moves.length > MAX_ROW_COUNT ? t('orderDates.partial', countValues) : undefined}
    >
      <CardList>
        {moves.slice(0, MAX_ROW_COUNT).map(({ item, oldDate, timing }) => (
          <ListRow
            key={item.id}
            title={item.name}
            subtitle={t('orderDates.move', {
              newDate: format.date(timing.orderByDate),
              oldDate: format.date(oldDate),
            })}
            trailing={
              countDaysLate(item, timing) > 0 && (
                <Badge tone="destructive" label={t('orderDates.late')} />
              )
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
