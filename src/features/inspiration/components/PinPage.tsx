import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContentImage, FillImage, PinchZoom } from '@/features/files';
import type { InspirationPin } from '@/shared/domain/entities';
import { Icon } from '@/shared/ui';

import { usePinLabel } from '../hooks/usePins';

/** One pin at full size, inside the viewer's pager. */
export function PinPage({ pin }: { pin: InspirationPin }): ReactNode {
  const label = usePinLabel(pin);
  if (pin.kind === 'photo') return <ContentImage row={pin} label={label} />;

  const pageIcon = (
    <View className="h-40 w-40 items-center justify-center rounded-full bg-info-fill">
      <Icon icon={Globe} color="info" size={72} strokeWidth={1} />
    </View>
  );
  return (
    <PinchZoom>
      <FillImage uri={pin.imageUrl ?? undefined} resizeMode="contain" fallback={pageIcon} />
    </PinchZoom>
  );
}
