import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ChoiceRow, ListRow, Section, Text } from '@/shared/ui';

import type { MailMessage } from '../domain/mailMessage';
import type { MailMessageViewModel } from '../hooks/useMailMessageScreen';
import { MatchedItemCard } from './MatchedItemCard';

interface MessageItemsProps {
  message: MailMessage;
  model: MailMessageViewModel;
}

/** The items that a message cancels, changed or might be about. */
export function MessageItems({ message, model }: MessageItemsProps): ReactNode {
  const { t } = useTranslation('mailbox');
  if (message.outcome === 'cancellation_requested') {
    return (
      <Section title={t('message.items')}>
        <CardList>
          {message.items.map(item => (
            <ChoiceRow
              key={item.id}
              role="checkbox"
              label={item.name}
              description={item.projectName}
              isSelected={model.cancelledItemIds.includes(item.id)}
              onPress={() => model.toggleCancelledItem(item.id)}
            />
          ))}
        </CardList>
      </Section>
    );
  }
  if (message.items.length > 0) {
    return (
      <Section title={t(message.outcome === 'updated' ? 'message.changes' : 'message.items')}>
        {message.items.map(item => (
          <MatchedItemCard key={item.id} message={message} item={item} />
        ))}
      </Section>
    );
  }
  if (message.suggestions.length === 0) return null;
  return (
    <Section title={t('message.suggestions')}>
      <CardList>
        {message.suggestions.map(item => (
          <ListRow
            key={item.id}
            icon={Package}
            title={item.name}
            subtitle={item.projectName}
            trailing={
              <Text variant="bodyStrong" color="primary">
                {t('actions.match')}
              </Text>
            }
            onPress={model.actions.isBusy ? undefined : () => model.actions.assignItems([item.id])}
          />
        ))}
      </CardList>
    </Section>
  );
}
