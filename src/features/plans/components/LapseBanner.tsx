import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveHome, useRows } from '@/shared/sync';
import { Banner, Button, ButtonRow, OptionSheet, useDisclosure } from '@/shared/ui';

import { useEditableProjectChoice } from '../hooks/useEditableProjectChoice';

interface LapseBannerProps {
  /** Limits the banner to one project. Without it, the banner covers the whole home. */
  projectId?: string;
  className?: string;
}

/** Explains what a lapsed plan made read-only. Renders nothing otherwise. */
export function LapseBanner({ projectId, className }: LapseBannerProps): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const home = useActiveHome();
  const projects = useRows('project');
  const sheet = useDisclosure();
  const { isSaving, chooseProject } = useEditableProjectChoice();
  if (!home || home.closesAt !== null) return null;

  if (home.role === 'cohomeowner' && !home.capabilities.canEdit) {
    return (
      <View className={className}>
        <Banner
          tone="accent"
          icon={Lock}
          title={t('lapse.memberTitle')}
          message={t('lapse.memberMessage')}
        />
      </View>
    );
  }

  const readOnlyProjects = projects.filter(
    ({ id }) => home.capabilities.readOnlyProjectIds.includes(id) && (projectId ?? id) === id,
  );
  if (readOnlyProjects.length === 0) return null;

  return (
    <View className={className}>
      <Banner
        tone="accent"
        icon={Lock}
        title={
          projectId ? t('lapse.projectTitle') : t('lapse.title', { count: readOnlyProjects.length })
        }
        message={t('lapse.message')}
      >
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t(projectId ? 'lapse.editThis' : 'lapse.choose')}
            isBusy={isSaving}
            onPress={projectId ? () => chooseProject(projectId) : sheet.open}
          />
          <Button
            isCompact
            label={t('upgrade')}
            onPress={() => navigation.navigate('Paywall', { reason: 'projects' })}
          />
        </ButtonRow>
      </Banner>
      {sheet.isOpen && (
        <OptionSheet
          title={t('lapse.sheetTitle')}
          message={t('lapse.sheetMessage')}
          options={readOnlyProjects.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={chooseProject}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}
