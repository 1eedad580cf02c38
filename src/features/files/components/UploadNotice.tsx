import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ProgressBar } from '@/shared/ui';

import { retryUpload } from '../application/uploadStore';
import type { ContentRow } from '../domain/fileContent';
import { useUploadStatus } from '../hooks/useUploadStatus';

const EXPLAINED_CODES = ['storage_limit', 'too_large', 'image_too_large', 'invalid_image'] as const;

/** Says why a row's content is not on the server yet, and what to do about it. */
export function UploadNotice({ row }: { row: ContentRow }): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const navigation = useNavigation();
  const status = useUploadStatus(row);

  switch (status.state) {
    case 'uploaded':
    case 'deviceOnly':
      return null;
    case 'uploading':
      return <ProgressBar label={t('upload.progressLabel')} value={status.progress} />;
    case 'waiting':
      return (
        <Banner
          tone="info"
          icon={CloudUpload}
          title={t('upload.waitingTitle')}
          message={t('upload.waitingMessage')}
        />
      );
    case 'rowRefused':
      return (
        <Banner
          tone="destructive"
          icon={CloudAlert}
          title={t('upload.rowRefused')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      );
    case 'refused': {
      const reason = EXPLAINED_CODES.find(code => code === status.code) ?? 'other';
      return (
        <Banner
          tone="destructive"
          icon={CloudAlert}
          title={t('upload.refused')}
          message={t(`refusal.${reason}`)}
        >
          <Button
            variant="secondary"
            isCompact
            label={t('common:tryAgain')}
            onPress={() => retryUpload(row.id)}
          />
        </Banner>
      );
    }
  }
}
