import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLaterDate, type CalendarDate } from '@/shared/domain/calendarDate';
import { useServices, useToday } from '@/shared/ports';

import { CardList } from '../lists/CardList';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';
import { useSheetDismissal } from './useSheetDismissal';

export interface DatePromptProps {
  title: string;
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
  onClose: () => void;
}

/** Opens the platform's date picker. A date that can be cleared first offers Change and Remove. */
export function DatePrompt({
  title,
  value,
  minimumDate,
  onChange,
  onClear,
  onClose,
}: DatePromptProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices().views;
  const today = useToday();
  const [isChanging, setIsChanging] = useState(false);
  const { sheetProps, runAfterDismissal } = useSheetDismissal();

  if (!value || !onClear || isChanging) {
    return (
      <DatePicker
        title={title}
        value={value ?? getLaterDate(today, minimumDate ?? today)}
        minimumDate={minimumDate}
        onChange={date => {
          onClose();
          onChange(date);
        }}
        onClose={onClose}
      />
    );
  }

  const openPicker = (): void => runAfterDismissal(() => setIsChanging(true));
  const clearDate = (): void => {
    onClose();
    onClear();
  };
  return (
    <Sheet title={title} onClose={onClose} {...sheetProps}>
      <CardList>
        <ListRow icon={Calendar} title={t('changeDate')} onPress={openPicker} />
        <ListRow icon={CalendarX} title={t('removeDate')} onPress={clearDate} />
      </CardList>
    </Sheet>
  );
}
