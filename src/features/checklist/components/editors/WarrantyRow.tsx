import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { Button, Chip, ChipGroup, DateField, EditableRow, Sheet } from '@/shared/ui';

import { computeWarrantyEnd, WARRANTY_MONTH_COUNTS } from '../../domain/warranty';

const MONTHS_PER_YEAR = 12;

interface WarrantyProps {
  value: CalendarDate | null;
  /** A duration counts from this date, or from today when it is null. */
  purchaseDate: CalendarDate | null;
  onChange: (warrantyUntil: CalendarDate | null) => void;
}

/** Sets a warranty's end from a duration or a date. Calls `onClose`, then `onChange`. */
export function WarrantySheet({
  value,
  purchaseDate,
  onChange,
  onClose,
}: WarrantyProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const today = useToday();
  const startDate = purchaseDate ?? today;

  const chooseDate = (date: CalendarDate | null): void => {
    onClose();
    onChange(date);
  };
  const formatDuration = (monthCount: number): string =>
    monthCount < MONTHS_PER_YEAR
      ? t('warranty.months', { count: monthCount })
      : t('warranty.years', { count: monthCount / MONTHS_PER_YEAR });

  return (
    <Sheet
      title={t('warranty.title')}
      message={t('warranty.message', { date: format.date(startDate) })}
      onClose={onClose}
      footer={
        value && (
          <Button variant="plain" label={t('warranty.remove')} onPress={() => chooseDate(null)} />
        )
      }
    >
      <ChipGroup>
        {WARRANTY_MONTH_COUNTS.map(monthCount => (
          <Chip
            key={monthCount}
            label={formatDuration(monthCount)}
            isSelected={computeWarrantyEnd(startDate, monthCount) === value}
            onPress={() => chooseDate(computeWarrantyEnd(startDate, monthCount))}
          />
        ))}
      </ChipGroup>
      <DateField label={t('warranty.endDate')} value={value} onChange={chooseDate} />
    </Sheet>
  );
}

export function WarrantyRow({
  isReadOnly,
  ...warranty
}: WarrantyProps & { isReadOnly?: boolean }): ReactNode {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const today = useToday();
  const { value } = warranty;
  return (
    <EditableRow
      label={t('warranty.title')}
      valueText={
        value &&
        t(value < today ? 'warranty.ended' : 'warranty.until', { date: format.date(value) })
      }
      isReadOnly={isReadOnly}
      renderSheet={close => <WarrantySheet {...warranty} onClose={close} />}
    />
  );
}
