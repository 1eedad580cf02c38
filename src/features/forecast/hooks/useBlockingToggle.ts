import { useTranslation } from 'react-i18next';

import { updateRow } from '@/shared/domain/changes';
import { useCommit } from '@/shared/sync';

import type { ForecastItem } from '../domain/phaseSupply';

export function useBlockingToggle(): (item: ForecastItem) => Promise<boolean> {
  const { t } = useTranslation('forecast');
  const commit = useCommit();
  return ({ id, name, isBlocking }) =>
    commit([updateRow('item', id, { isBlocking: !isBlocking })], {
      undoMessage: t(isBlocking ? 'item.markedNotBlocking' : 'item.markedBlocking', { name }),
    });
}
