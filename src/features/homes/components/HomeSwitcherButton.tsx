import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomes } from '@/shared/sync';
import { IconButton, useDisclosure } from '@/shared/ui';

import { HomeSwitcherSheet } from './HomeSwitcherSheet';

/** A header button. Renders nothing for a user with fewer than two homes. */
export function HomeSwitcherButton(): ReactNode {
  const { t } = useTranslation('homes');
  const sheet = useDisclosure();
  if (useHomes().length < 2) return null;
  return (
    <>
      <IconButton icon={ArrowLeftRight} label={t('switcher.open')} onPress={sheet.open} />
      {sheet.isOpen && <HomeSwitcherSheet onClose={sheet.close} />}
    </>
  );
}
