import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { useThemeColors } from '../theme/colors';
import { EmptyState } from './EmptyState';
import { Illustration } from './Illustration';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <EmptyState
      illustration={
        <Illustration>
          <Path d="M50 142h180" />
          <Path d="M108 134 132 40a8 8 0 0 1 16 0l24 94z" fill={colors.highlight} />
          <Path d="M124 72h32l6 24h-44z" />
          <Path d="M94 132h92v10H94z" />
        </Illustration>
      }
      title={title ?? t('loadError.title')}
      message={message ?? t('loadError.message')}
      action={
        onRetry && { label: t('tryAgain'), icon: RefreshCw, variant: 'secondary', onPress: onRetry }
      }
    />
  );
}
