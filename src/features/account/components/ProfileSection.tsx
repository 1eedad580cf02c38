import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/shared/sync';
import { CardList, Section, ValueRow } from '@/shared/ui';

import { DisplayNameRow } from './DisplayNameRow';

export function ProfileSection(): ReactNode {
  const { t } = useTranslation('account');
  const { email } = useSessionUser();
  return (
    <Section title={t('profile.title')}>
      <CardList>
        <DisplayNameRow />
        <ValueRow label={t('profile.email')} value={email} />
      </CardList>
    </Section>
  );
}
