import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import {
  Chip,
  ChipGroup,
  DateField,
  FormSheet,
  NumberField,
  TextField,
  useFormField,
} from '@/shared/ui';

import type { ReminderValues } from '../application/buildReminderChanges';
import { useReminderForm } from '../hooks/useReminderForm';

const INTERVAL_PRESETS = [
  { key: 'month', intervalDays: 30 },
  { key: 'quarter', intervalDays: 90 },
  { key: 'halfYear', intervalDays: 180 },
  { key: 'year', intervalDays: 365 },
] as const;

interface ReminderSheetProps {
  isNew?: boolean;
  initialValues: ReminderValues;
  /** The date that a changed interval counts from. */
  intervalStart: CalendarDate;
  onSave: (values: ReminderValues) => Promise<boolean>;
  onClose: () => void;
}

export function ReminderSheet({
  initialValues,
  intervalStart,
  ...sheetProps
}: ReminderSheetProps): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'form' });
  const { form, changeInterval, changeDueDate } = useReminderForm(initialValues, intervalStart);
  const titleField = useFormField(form.control, 'title');
  const intervalField = useFormField(form.control, 'intervalDays');
  const dueDateField = useFormField(form.control, 'nextDue');

  return (
    <FormSheet title={t(sheetProps.isNew ? 'newTitle' : 'editTitle')} form={form} {...sheetProps}>
      <TextField
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        autoFocus={!initialValues.title}
        {...titleField}
      />
      <NumberField
        label={t('interval')}
        suffix={t('days')}
        decimalCount={0}
        {...intervalField}
        onChange={changeInterval}
      />
      <ChipGroup>
        {INTERVAL_PRESETS.map(({ key, intervalDays }) => (
          <Chip
            key={key}
            kind="filter"
            label={t(`presets.${key}`)}
            isSelected={intervalField.value === intervalDays}
            onPress={() => changeInterval(intervalDays)}
          />
        ))}
      </ChipGroup>
      <DateField
        label={t('nextDue')}
        hint={t('nextDueHint')}
        {...dueDateField}
        onChange={changeDueDate}
      />
    </FormSheet>
  );
}
