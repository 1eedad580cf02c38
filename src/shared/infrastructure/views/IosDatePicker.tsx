import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLaterDate, toCalendarDate, toLocalDate } from '@/shared/domain/calendarDate';
import type { DatePickerProps } from '@/shared/ports';
import { Button, Sheet } from '@/shared/ui';

/** iOS has no date dialog, so its inline calendar is shown in a sheet. */
export function IosDatePicker({
  title,
  value,
  minimumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [draftDate, setDraftDate] = useState(getLaterDate(value, minimumDate ?? value));

  function confirmDate(): void {
    onChange(draftDate);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={confirmDate} />}
    >
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={toLocalDate(draftDate)}
          minimumDate={minimumDate === undefined ? undefined : toLocalDate(minimumDate)}
          onValueChange={(_event, date) => setDraftDate(toCalendarDate(date))}
        />
      </View>
    </Sheet>
  );
}
