import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/shared/domain/entities';
import { useIsProjectEditable } from '@/shared/sync';
import { Banner, Button, Footer, ScrollBody, Text } from '@/shared/ui';

import { useCanStoreRecords } from '../../hooks/useCommitEntries';
import { joinFacts } from '../../domain/joinFacts';
import { useProjectCompletion } from '../../hooks/useProjectCompletion';
import { CompletionFigures } from './CompletionFigures';
import { CompletionProfessionals } from './CompletionProfessionals';
import { CompletionPrompts } from './CompletionPrompts';

export function CompletionForm({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const completion = useProjectCompletion(project);
  const isEditable = useIsProjectEditable(project.id);
  const destination = useCanStoreRecords() ? 'cloud' : 'device';
  const { unfinishedPhaseCount, openTaskCount, undeliveredItemCount, omittedItemCount } =
    completion;
  const warnings = joinFacts([
    openTaskCount > 0 && t('complete.openTasks', { count: openTaskCount }),
    undeliveredItemCount > 0 && t('complete.undeliveredItems', { count: undeliveredItemCount }),
  ]);

  return (
    <>
      <ScrollBody>
        <Text variant="title" role="heading">
          {project.name}
        </Text>
        {unfinishedPhaseCount > 0 && (
          <Banner
            tone="destructive"
            icon={TriangleAlert}
            title={t('complete.unfinishedPhases', { count: unfinishedPhaseCount })}
            message={t('complete.unfinishedPhasesMessage')}
          />
        )}
        <CompletionFigures project={project} />
        {warnings !== '' && unfinishedPhaseCount === 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={warnings}
            message={t('complete.warningMessage')}
          />
        )}
        {isEditable && omittedItemCount > 0 && (
          <Banner
            tone="info"
            icon={ListChecks}
            title={t('complete.omittedItems', { count: omittedItemCount })}
            message={t('complete.omittedItemsMessage')}
            onPress={() =>
              navigation.navigate('Project', { projectId: project.id, tab: 'checklist' })
            }
          />
        )}
        {isEditable ? (
          <>
            <CompletionPrompts field="paintColor" items={completion.paintItems} />
            <CompletionPrompts field="warrantyUntil" items={completion.warrantyItems} />
          </>
        ) : (
          <Text variant="secondary">{t('complete.readOnly')}</Text>
        )}
        {completion.canComplete && <CompletionProfessionals projectId={project.id} />}
      </ScrollBody>
      <Footer>
        <Text variant="secondary" className="text-center">
          {t(`complete.outcome.${destination}`, { count: completion.newEntryCount })}
        </Text>
        <Button
          label={t('complete.submit')}
          isDisabled={!completion.canComplete}
          isBusy={completion.isSubmitting}
          onPress={completion.completeProject}
        />
      </Footer>
    </>
  );
}
