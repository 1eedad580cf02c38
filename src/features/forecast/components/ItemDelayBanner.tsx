import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { useIsProjectEditable } from '@/shared/sync';
import { Banner, Button } from '@/shared/ui';

import { useBlockingToggle } from '../hooks/useBlockingToggle';
import { useDelayText } from '../hooks/useDelayText';
import { useItemDelay } from '../hooks/useItemDelay';
import { getDelayIcon } from './delayIcons';

export function ItemDelayBanner({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const { describeArrival } = useDelayText();
  const toggleBlocking = useBlockingToggle();
  const isEditable = useIsProjectEditable(item.projectId);
  const itemDelay = useItemDelay(item);
  if (!itemDelay) return null;

  return (
    <Banner
      tone={item.isBlocking ? 'warning' : 'neutral'}
      icon={getDelayIcon(itemDelay.delay)}
      title={describeArrival(itemDelay.delay)}
      message={itemDelay.consequence}
    >
      {item.isBlocking && (
        <Button
          isCompact
          variant="secondary"
          label={t('item.preview')}
          onPress={() => navigation.navigate('ForecastPreview', { projectId: item.projectId })}
        />
      )}
      {isEditable && (
        <Button
          isCompact
          variant="plain"
          className="-mb-2"
          label={t(item.isBlocking ? 'item.markNotBlocking' : 'item.markBlocking')}
          onPress={() => toggleBlocking(item)}
        />
      )}
    </Banner>
  );
}
