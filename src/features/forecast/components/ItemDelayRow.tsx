import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Badge, ListRow, useDisclosure } from '@/shared/ui';

import type { ItemDelay } from '../domain/itemDelay';
import { useBlockingToggle } from '../hooks/useBlockingToggle';
import { useDelayText } from '../hooks/useDelayText';
import { getDelayIcon } from './delayIcons';

interface ItemDelayRowProps {
  delay: ItemDelay;
  isEditable: boolean;
}

export function ItemDelayRow({ delay, isEditable }: ItemDelayRowProps): ReactNode {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const { describeArrival, formatDays } = useDelayText();
  const toggleBlocking = useBlockingToggle();
  const sheet = useDisclosure();
  const { item, phase } = delay;
  const openItem = (): void => navigation.navigate('ItemDetail', { itemId: item.id });

  return (
    <>
      <ListRow
        icon={getDelayIcon(delay)}
        tone="warning"
        title={item.name}
        subtitle={`${t('preview.heldPhase', { phase: phase.name })}\n${describeArrival(delay)}`}
        trailing={
          <Badge tone="warning" label={t('preview.late', { days: formatDays(delay.dayCount) })} />
        }
        onPress={isEditable ? sheet.open : openItem}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={item.name}
          onClose={sheet.close}
          actions={[
            {
              label: t('item.markNotBlocking'),
              description: t('item.markNotBlockingHint', { phase: phase.name }),
              icon: SkipForward,
              onPress: () => toggleBlocking(item),
            },
            { label: t('item.open'), icon: Package, onPress: openItem },
          ]}
        />
      )}
    </>
  );
}
