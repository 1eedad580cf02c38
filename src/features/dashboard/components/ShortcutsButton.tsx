import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/shared/domain/entities';
import { ActionSheet, FloatingButton, useDisclosure } from '@/shared/ui';

import { useShortcuts } from '../hooks/useShortcuts';

export function ShortcutsButton({
  editableProjects,
}: {
  editableProjects: readonly Project[];
}): ReactNode {
  const { t } = useTranslation('dashboard');
  const { createExpenseShortcut, checkIn, measureRoom, saveIdea, newProject } = useShortcuts();
  const sheet = useDisclosure();
  return (
    <>
      <FloatingButton label={t('shortcuts.title')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet
          title={t('shortcuts.title')}
          actions={[
            ...editableProjects.map(createExpenseShortcut),
            checkIn,
            measureRoom,
            saveIdea,
            newProject,
          ]}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
