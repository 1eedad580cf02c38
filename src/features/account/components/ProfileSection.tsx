import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/shared/sync';
import { CardList, Section, TextRow, ValueRow } from '@/shared/ui';

import { useDisplayName } from '../hooks/useDisplayName';

export function ProfileSection(): ReactNode {
  const { t } = useTranslation('account');
  const { email } = useSessionUser();
  const { displayName, saveDisplayName } = useDisplayName();
  return (
    <Section title={t('profile.title')}>
      <CardList>
        <TextRow
          label={t('profile.name')}
          message={t('profile.nameMessage')}
          value={displayName}
          onSave={saveDisplayName}
          inputProps={{ autoComplete: 'name', autoCapitalize: 'words' }}
        />
        <ValueRow label={t('profile.email')} value={email} />
      </CardList>
    </Section>
  );
}
