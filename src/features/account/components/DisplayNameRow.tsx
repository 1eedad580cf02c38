import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextRow } from '@/shared/ui';

import { useDisplayName } from '../hooks/useDisplayName';

/** A `CardList` row that edits the name which other members see. */
export function DisplayNameRow(): ReactNode {
  const { t } = useTranslation('account');
  const { displayName, saveDisplayName } = useDisplayName();
  return (
    <TextRow
      label={t('profile.name')}
      message={t('profile.nameMessage')}
      value={displayName}
      onSave={saveDisplayName}
      inputProps={{ autoComplete: 'name', autoCapitalize: 'words' }}
    />
  );
}
