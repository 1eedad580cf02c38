import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ChoiceRow,
  EmptyState,
  Footer,
  GroupedList,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
  TextField,
} from '@/shared/ui';

import { MailIllustration } from '../components/MailIllustration';
import type { ItemChoice } from '../domain/itemChoices';
import { useAssignMessageScreen } from '../hooks/useAssignMessageScreen';

export function AssignMessageScreen({
  route,
}: StaticScreenProps<{ messageId: string }>): ReactNode {
  const { t } = useTranslation('mailbox');
  const model = useAssignMessageScreen(route.params.messageId);
  const emptyKey = model.query ? 'noResults' : 'noItems';

  const renderChoice = ({ id, name, projectName, vendor, isSuggested }: ItemChoice): ReactNode => (
    <ChoiceRow
      role="checkbox"
      label={name}
      description={[isSuggested && projectName, vendor].filter(Boolean).join(' · ')}
      isSelected={model.selectedIds.includes(id)}
      onPress={() => model.toggleItem(id)}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('assign.title')} />
      <View className="gap-3 px-gutter pb-1">
        {model.subject ? (
          <Text variant="secondary" numberOfLines={1} className="text-center">
            {model.subject}
          </Text>
        ) : null}
        <TextField
          label={t('assign.search')}
          value={model.query}
          onChange={model.setQuery}
          autoCorrect={false}
        />
      </View>
      {model.choices.length === 0 ? (
        <ScrollBody>
          <EmptyState
            illustration={<MailIllustration />}
            title={t(`assign.${emptyKey}Title`)}
            message={t(`assign.${emptyKey}Message`)}
          />
        </ScrollBody>
      ) : (
        <GroupedList
          // Remounting returns the list to its top.
          key={model.query}
          entries={model.choices}
          getKey={choice => choice.id}
          getGroupTitle={choice =>
            choice.isSuggested ? t('assign.suggested') : choice.projectName
          }
          renderEntry={renderChoice}
        />
      )}
      <Footer>
        <Button
          label={t('assign.confirm', { count: model.selectedIds.length })}
          isDisabled={model.selectedIds.length === 0}
          isBusy={model.isBusy}
          onPress={model.assignSelection}
        />
      </Footer>
    </Screen>
  );
}
