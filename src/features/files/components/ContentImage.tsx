import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, LoadingState, Text } from '@/shared/ui';

import type { ContentRow } from '../domain/fileContent';
import { useContentFailureText } from '../hooks/useContentFailureText';
import { useContentUri } from '../hooks/useContentUri';
import { FillImage } from './FillImage';
import { PinchZoom } from './PinchZoom';

const BACKDROP_BLUR_RADIUS = 40;

/** Fits an image into a parent that clips. The thumbnail shows until the original loads. */
export function ContentImage({ row, label }: { row: ContentRow; label: string }): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const describeFailure = useContentFailureText();
  const thumbnailUri = useContentUri(row, 'thumbnail').data;
  const { data: originalUri, error, refetch } = useContentUri(row, 'original');

  if (!thumbnailUri && !originalUri) {
    return error ? (
      <View className="flex-1 items-center justify-center gap-3 p-gutter">
        <Text className="text-center">{describeFailure(error)}</Text>
        <Button variant="secondary" isCompact label={t('common:tryAgain')} onPress={refetch} />
      </View>
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      <View className="absolute -inset-20 opacity-50">
        <FillImage uri={thumbnailUri} blurRadius={BACKDROP_BLUR_RADIUS} />
      </View>
      <PinchZoom>
        <View accessible role="img" aria-label={label} className="flex-1">
          <FillImage uri={thumbnailUri} resizeMode="contain" />
          <FillImage
            uri={originalUri}
            resizeMode="contain"
            fallback={originalUri && <Text>{t('unavailable.notAnImage')}</Text>}
          />
        </View>
      </PinchZoom>
    </>
  );
}
