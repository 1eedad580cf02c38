import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/shared/domain/entities';
import { useRowsBy } from '@/shared/sync';
import { Button, EmptyState, Footer, ScrollBody } from '@/shared/ui';

import { RecordsIllustration } from '../RecordsIllustration';
import { CompletionFigures } from './CompletionFigures';

export function CompletionResult({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const entryCount = useRowsBy('recordEntry', 'projectId', project.id).length;
  const openRecords = (): void =>
    navigation.dispatch(StackActions.popTo('Main', { screen: 'Records' }));

  return (
    <>
      <ScrollBody>
        <EmptyState
          illustration={<RecordsIllustration />}
          title={t('complete.resultTitle', { name: project.name })}
          message={t('complete.resultMessage', { count: entryCount })}
        />
        <CompletionFigures project={project} />
      </ScrollBody>
      <Footer>
        <Button label={t('complete.openRecords')} onPress={openRecords} />
      </Footer>
    </>
  );
}
