import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysLate, getLeadTimeDays, ORDER_BUFFER_DAYS } from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useDisclosure, ValueRow } from '@/shared/ui';

import type { ItemEditor } from '../../hooks/useItemEditor';
import { LeadTimeSheet } from '../editors/LeadTimeSheet';

/** Shows the order-by date with its arithmetic, or only the lead time for an unassigned item. */
export function OrderByRow({ editor }: { editor: ItemEditor }): ReactNode {
  const { t } = useTranslation(['checklist', 'common']);
  const format = useFormatters();
  const sheet = useDisclosure();
  const { item, timing, isReadOnly } = editor;
  const leadTime = t('common:dayCount', { count: getLeadTimeDays(item) });
  const orderBy =
    timing &&
    t('order.orderByValue', {
      date: format.date(timing.orderByDate),
      leadTime,
      spare: ORDER_BUFFER_DAYS,
    });

  return (
    <>
      <ValueRow
        label={t(timing ? 'order.orderBy' : 'order.leadTime')}
        value={orderBy ?? leadTime}
        valueColor={countDaysLate(item, timing) > 0 ? 'destructive' : undefined}
        onPress={isReadOnly ? undefined : sheet.open}
      />
      {sheet.isOpen && <LeadTimeSheet editor={editor} onClose={sheet.close} />}
    </>
  );
}
