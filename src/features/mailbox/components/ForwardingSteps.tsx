import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow } from '@/shared/ui';

const STEPS = [
  { key: 'copy', icon: Copy },
  { key: 'forward', icon: Forward },
  { key: 'update', icon: Truck },
] as const;

export function ForwardingSteps({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('mailbox');
  return (
    <CardList>
      {STEPS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          tone="info"
          title={t(`help.${key}.title`, { email })}
          subtitle={t(`help.${key}.message`)}
        />
      ))}
    </CardList>
  );
}
