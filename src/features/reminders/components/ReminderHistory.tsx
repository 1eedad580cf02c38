import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/shared/domain/calendarDate';
import type { ReminderCompletion } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Button, CardList, ListRow, Section, Text, useDisclosure } from '@/shared/ui';

const COLLAPSED_ROW_COUNT = 12;

/** `history` is ordered newest first. */
export function ReminderHistory({ history }: { history: ReminderCompletion[] }): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'history' });
  const format = useFormatters();
  const fullList = useDisclosure();
  const shownHistory = fullList.isOpen ? history : history.slice(0, COLLAPSED_ROW_COUNT);

  if (history.length === 0) {
    return (
      <Section title={t('title')}>
        <Text color="muted-foreground">{t('empty')}</Text>
      </Section>
    );
  }
  return (
    <Section title={t('title')} caption={t('count', { count: history.length })}>
      <CardList>
        {shownHistory.map(({ id, date }, index) => {
          const previous = history[index + 1];
          return (
            <ListRow
              key={id}
              icon={Check}
              tone="success"
              title={format.longDate(date)}
              subtitle={
                previous ? t('gap', { count: countDaysBetween(previous.date, date) }) : t('first')
              }
            />
          );
        })}
      </CardList>
      {shownHistory.length < history.length && (
        <Button variant="plain" label={t('showEarlier')} onPress={fullList.open} />
      )}
    </Section>
  );
}
