import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { DatePrompt } from '../sheets/DatePrompt';
import { useDisclosure } from '../sheets/useDisclosure';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends Omit<FieldProps<CalendarDate>, 'value'> {
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  /** Offers to remove the date. */
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  onClear,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const format = useFormatters();
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        value={value && format.longDate(value)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePrompt
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          onChange={onChange}
          onClear={onClear}
          onClose={picker.close}
        />
      )}
    </>
  );
}
