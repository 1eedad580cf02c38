import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/shared/ports';
import { resetDownloadedData } from '@/shared/sync';
import { Button, ErrorState, Footer, Screen, ScrollBody, Text } from '@/shared/ui';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const services = useServices();

  const downloadAgain = async (): Promise<void> => {
    await resetDownloadedData(services).catch(services.crashReports.recordError);
    resetErrorBoundary();
  };

  return (
    <Screen>
      <ScrollBody>
        <View className="grow justify-center">
          <ErrorState title={t('crash.title')} message={t('crash.message')} />
        </View>
        <Text variant="secondary" className="text-center">
          {t('crash.resetHint')}
        </Text>
      </ScrollBody>
      <Footer>
        <Button label={t('common:tryAgain')} onPress={resetErrorBoundary} />
        <Button variant="secondary" label={t('crash.reset')} onPress={downloadAgain} />
      </Footer>
    </Screen>
  );
}
