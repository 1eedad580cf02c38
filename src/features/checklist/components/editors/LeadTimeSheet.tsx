import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DEFAULT_LEAD_TIME_DAYS,
  ORDER_BUFFER_DAYS,
  useOrderTimingLookup,
} from '@/features/schedule';
import { NumberField, ValueSheet } from '@/shared/ui';

import { MAX_LEAD_TIME_DAYS } from '../../domain/itemFormSchemas';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { useOrderByExplanation } from '../../hooks/useOrderByExplanation';

interface LeadTimeSheetProps {
  editor: ItemEditor;
  onClose: () => void;
}

export function LeadTimeSheet({
  editor: { item, updateItem },
  onClose,
}: LeadTimeSheetProps): ReactNode {
  const { t } = useTranslation('checklist');
  const getOrderTiming = useOrderTimingLookup(item.projectId);
  const explainOrderBy = useOrderByExplanation();
  const defaultDays = DEFAULT_LEAD_TIME_DAYS[item.category];

  const validateLeadTime = (leadTimeDays: number | null): string | undefined =>
    leadTimeDays !== null && leadTimeDays > MAX_LEAD_TIME_DAYS
      ? t('errors.leadTime', { maximum: MAX_LEAD_TIME_DAYS })
      : undefined;

  return (
    <ValueSheet
      title={t('order.leadTime')}
      message={t('order.leadTimeMessage', { count: defaultDays, spare: ORDER_BUFFER_DAYS })}
      initialValue={item.leadTimeDays}
      validate={validateLeadTime}
      onSave={leadTimeDays => updateItem({ leadTimeDays })}
      onClose={onClose}
      renderField={field => (
        <NumberField
          {...field}
          decimalCount={0}
          maxLength={3}
          placeholder={String(defaultDays)}
          suffix={t('order.days')}
          hint={explainOrderBy(getOrderTiming({ ...item, leadTimeDays: field.value }))}
        />
      )}
    />
  );
}
