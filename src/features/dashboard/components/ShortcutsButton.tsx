import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, FloatingButton, useDisclosure } from '@/shared/ui';

import { useShortcuts } from '../hooks/useShortcuts';

export function ShortcutsButton(): ReactNode {
  const { t } = useTranslation('dashboard');
  const shortcuts = useShortcuts();
  const sheet = useDisclosure();
  return (
    <>
      <FloatingButton label={t('shortcuts.title')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet
          title={t('shortcuts.title')}
          actions={Object.values(shortcuts)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
