import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui';

import type { UploadStatus } from '../hooks/useUploadStatus';

export function UploadBadge({ status }: { status: UploadStatus }): ReactNode {
  const { t } = useTranslation('files');
  switch (status.state) {
    case 'uploaded':
      return null;
    case 'deviceOnly':
      return <Badge icon={Smartphone} label={t('upload.deviceOnly')} />;
    case 'waiting':
      return <Badge icon={CloudUpload} label={t('upload.waiting')} />;
    case 'uploading': {
      const percent = Math.round(status.progress * 100);
      return <Badge tone="info" icon={CloudUpload} label={t('upload.progress', { percent })} />;
    }
    case 'rowRefused':
      return <Badge tone="destructive" icon={CloudAlert} label={t('upload.notSaved')} />;
    case 'refused':
      return <Badge tone="destructive" icon={CloudAlert} label={t('upload.refused')} />;
  }
}
