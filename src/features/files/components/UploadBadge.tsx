import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowSyncMarker } from '@/features/sync-status';
import { Badge } from '@/shared/ui';

import type { ContentRow } from '../domain/fileContent';
import { useUploadStatus } from '../hooks/useUploadStatus';

/** Renders nothing once the row and its content are on the server. */
export function UploadBadge({ row }: { row: ContentRow }): ReactNode {
  const { t } = useTranslation('files');
  const status = useUploadStatus(row);
  switch (status.state) {
    case 'uploaded':
      return null;
    case 'deviceOnly':
    case 'rowRefused':
      return <RowSyncMarker rowId={row.id} />;
    case 'waiting':
      return <Badge icon={CloudUpload} label={t('upload.waiting')} />;
    case 'uploading': {
      const percent = Math.round(status.progress * 100);
      return <Badge tone="info" icon={CloudUpload} label={t('upload.progress', { percent })} />;
    }
    case 'refused':
      return <Badge tone="destructive" icon={CloudAlert} label={t('upload.refused')} />;
  }
}
