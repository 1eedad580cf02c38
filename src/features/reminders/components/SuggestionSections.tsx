import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow, Section, useDisclosure } from '@/shared/ui';

import type { Suggestion } from '../domain/suggestions';
import { useSuggestions } from '../hooks/useOwnedProducts';
import { useReminderText } from '../hooks/useReminderText';
import { NewReminderSheet } from './NewReminderSheet';
import { getReminderIcon } from './reminderIcons';

const COLLAPSED_ROW_COUNT = 3;

export function SuggestionSections(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { describeInterval } = useReminderText();
  const suggestions = useSuggestions();
  const fullList = useDisclosure();
  const [chosenSuggestion, setChosenSuggestion] = useState<Suggestion | null>(null);
  const matching = suggestions.filter(suggestion => suggestion.productName);
  const general = suggestions.filter(suggestion => !suggestion.productName);
  const isCollapsed = !fullList.isOpen && general.length > COLLAPSED_ROW_COUNT;

  const renderRow = (suggestion: Suggestion): ReactNode => (
    <ListRow
      key={suggestion.id}
      icon={getReminderIcon(suggestion.id)}
      title={t(`suggestions.titles.${suggestion.id}`)}
      subtitle={t(suggestion.productName ? 'suggestions.forProduct' : 'suggestions.usually', {
        product: suggestion.productName,
        interval: describeInterval(suggestion.intervalDays),
      })}
      onPress={() => setChosenSuggestion(suggestion)}
    />
  );
  const expandAction = {
    label: t('common:seeAll'),
    accessibilityLabel: t('suggestions.seeAllLabel'),
    onPress: fullList.open,
  };

  return (
    <>
      {matching.length > 0 && (
        <Section title={t('suggestions.matching')}>
          <CardList>{matching.map(renderRow)}</CardList>
        </Section>
      )}
      {general.length > 0 && (
        <Section title={t('suggestions.general')} action={isCollapsed ? expandAction : undefined}>
          <CardList>
            {(isCollapsed ? general.slice(0, COLLAPSED_ROW_COUNT) : general).map(renderRow)}
          </CardList>
        </Section>
      )}
      {chosenSuggestion && (
        <NewReminderSheet suggestion={chosenSuggestion} onClose={() => setChosenSuggestion(null)} />
      )}
    </>
  );
}
