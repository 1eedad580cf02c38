import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate, toLocalDate } from '@/shared/domain/calendarDate';
import type { DatePickerProps } from '@/shared/ports';

/** Opens Android's date dialog once. The library's component reopens it on each new callback. */
export function AndroidDatePicker({
  value,
  minimumDate,
  onChange,
  onClose,
}: DatePickerProps): null {
  const closePicker = useEffectEvent(() => onClose());

  const confirmDate = useEffectEvent((date: Date) => {
    onChange(toCalendarDate(date));
    onClose();
  });

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: minimumDate === undefined ? undefined : toLocalDate(minimumDate),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
