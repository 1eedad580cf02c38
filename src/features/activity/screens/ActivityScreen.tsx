import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LastUpdatedNotice } from '@/features/members';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useRow } from '@/shared/sync';
import {
  Button,
  CardList,
  EmptyState,
  ErrorState,
  LoadingState,
  MissingRowScreen,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
} from '@/shared/ui';

import { ActivityIllustration } from '../components/ActivityIllustration';
import { ActivityRow } from '../components/ActivityRow';
import { useActivity } from '../hooks/useActivity';
import { useActivityText } from '../hooks/useActivityText';

export function ActivityScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('activity');
  const format = useFormatters();
  const today = useToday();
  const project = useRow('project', route.params.projectId);
  const query = useActivity(route.params.projectId);
  const getText = useActivityText();
  if (!project) return <MissingRowScreen />;

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody onRefresh={query.refetch}>
        <LastUpdatedNotice query={query} />
        {query.isPending && <LoadingState />}
        {query.isLoadingError && <ErrorState onRetry={query.refetch} />}
        {query.data?.length === 0 && (
          <EmptyState
            illustration={<ActivityIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
        {query.data?.map(({ date, entries }) => (
          <Section key={date} title={date === today ? t('today') : format.longDate(date)}>
            <CardList>
              {entries.map(entry => (
                <ActivityRow key={entry.id} entry={entry} text={getText(entry)} />
              ))}
            </CardList>
          </Section>
        ))}
        {query.hasNextPage && (
          <Button
            variant="secondary"
            label={t(query.isFetchNextPageError ? 'retryEarlier' : 'showEarlier')}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
