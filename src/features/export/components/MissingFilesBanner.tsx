import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/shared/ui';

import type { MissingFile } from '../application/writeArchive';

const MAX_LISTED_COUNT = 4;

export function MissingFilesBanner({ files }: { files: readonly MissingFile[] }): ReactNode {
  const { t } = useTranslation('export', { keyPrefix: 'archive' });
  const unlistedCount = files.length - MAX_LISTED_COUNT;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('missingTitle', { count: files.length })}
      message={t('missingMessage')}
    >
      {files.slice(0, MAX_LISTED_COUNT).map(({ id, name, reason }) => (
        <Text key={id} variant="secondary" color="warning">
          <Text variant="secondaryStrong" color="warning">
            {name}
          </Text>
          {`: ${t(`reason.${reason}`)}`}
        </Text>
      ))}
      {unlistedCount > 0 && (
        <Text variant="secondary" color="warning">
          {t('unlisted', { count: unlistedCount })}
        </Text>
      )}
    </Banner>
  );
}
