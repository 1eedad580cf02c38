import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CardList, SwitchRow, Text } from '@/shared/ui';

import { useReportExport } from '../hooks/useReportExport';

export function ReportCard(): ReactNode {
  const { t } = useTranslation('export', { keyPrefix: 'report' });
  const { hasPrices, setHasPrices, shareReport } = useReportExport();
  return (
    <CardList>
      <View className="gap-1 p-3.5">
        <Text variant="heading" role="heading">
          {t('title')}
        </Text>
        <Text variant="secondary">{t('description')}</Text>
      </View>
      <SwitchRow label={t('includePrices')} value={hasPrices} onChange={setHasPrices} />
      <View className="px-3.5 pb-3.5">
        <Button icon={Share} label={t('share')} onPress={shareReport} />
      </View>
    </CardList>
  );
}
