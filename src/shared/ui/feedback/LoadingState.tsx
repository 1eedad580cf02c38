import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../primitives/Text';
import { useThemeColors } from '../theme/colors';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center gap-3 p-10">
      <ActivityIndicator size="large" color={colors.primary} aria-label={message ?? t('loading')} />
      {message ? (
        <Text color="muted-foreground" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
