import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Digest } from '../domain/digest';

const MAX_NAME_COUNT = 2;

export function useDigestText(): (
  digest: Digest,
  homeName?: string,
) => { title: string; body: string } {
  const { t } = useTranslation('digest');
  return useCallback(
    (digest, homeName) => {
      const kinds = (['orders', 'payments'] as const).filter(kind => digest[kind].length > 0);
      const joinNames = (allNames: string[]): string => {
        const names = allNames.slice(0, MAX_NAME_COUNT).join(', ');
        const count = allNames.length - MAX_NAME_COUNT;
        return count > 0 ? t('andMore', { names, count }) : names;
      };
      const counts = kinds.map(kind => t(`${kind}.count`, { count: digest[kind].length }));
      return {
        title: (homeName ? [homeName, ...counts] : counts).join(' · '),
        body: kinds.map(kind => t(`${kind}.names`, { names: joinNames(digest[kind]) })).join(' '),
      };
    },
    [t],
  );
}
