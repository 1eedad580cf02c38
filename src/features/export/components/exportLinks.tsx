import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHome } from '@/shared/sync';
import { IconButton, ListRow } from '@/shared/ui';

/** Undefined until a homeowner's home is downloaded. The plan and `canEdit` do not matter. */
function useOpenExport(): (() => void) | undefined {
  const navigation = useNavigation();
  const home = useActiveHome();
  const canExport = home?.isDownloaded && home.role !== 'contractor';
  return canExport ? () => navigation.navigate('Export') : undefined;
}

export function ExportButton(): ReactNode {
  const { t } = useTranslation('export');
  const openExport = useOpenExport();
  return openExport && <IconButton icon={Share} label={t('link.title')} onPress={openExport} />;
}

/** A `CardList` row for Settings. */
export function ExportRow(): ReactNode {
  const { t } = useTranslation('export');
  const openExport = useOpenExport();
  return (
    openExport && (
      <ListRow
        icon={Share}
        title={t('link.title')}
        subtitle={t('link.hint')}
        onPress={openExport}
      />
    )
  );
}
