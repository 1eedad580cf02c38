import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../feedback/ErrorState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StackHeader } from './StackHeader';

/** Replaces a detail screen whose row was deleted, on this device or another. */
export function MissingRowScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <ErrorState title={t('missing.title')} message={t('missing.message')} />
      </ScrollBody>
    </Screen>
  );
}
