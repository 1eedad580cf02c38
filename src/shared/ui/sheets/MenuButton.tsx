import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../primitives/IconButton';
import { ActionSheet, type MenuAction } from './ActionSheet';
import { useDisclosure } from './useDisclosure';

interface MenuButtonProps {
  title: string;
  actions: readonly MenuAction[];
}

/** A "…" button and its sheet. Renders nothing when `actions` is empty. */
export function MenuButton({ title, actions }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="foreground"
        label={t('moreActions')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ActionSheet title={title} actions={actions} onClose={sheet.close} />}
    </>
  );
}
