import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentImage, FillImage, PinchZoom } from '@/features/files';
import type { InspirationPin } from '@/shared/domain/entities';
import { Icon, Text } from '@/shared/ui';

import { usePinLabel } from '../hooks/usePins';

/** One pin at full size, inside the viewer's pager. */
export function PinPage({ pin }: { pin: InspirationPin }): ReactNode {
  const { t } = useTranslation('inspiration');
  const label = usePinLabel(pin);
  if (pin.kind === 'photo') return <ContentImage row={pin} label={label} />;

  const placeholder = (
    <View className="absolute inset-0 items-center justify-center gap-3 bg-muted p-gutter">
      <Icon icon={Globe} color="info" size={72} strokeWidth={1} />
      <Text color="info" className="text-center">
        {t('page.noImage')}
      </Text>
    </View>
  );
  return (
    <PinchZoom>
      <FillImage uri={pin.imageUrl ?? undefined} resizeMode="contain" fallback={placeholder} />
    </PinchZoom>
  );
}
