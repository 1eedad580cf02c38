import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContentThumbnail, FillImage } from '@/features/files';
import type { InspirationPin } from '@/shared/domain/entities';
import { Icon } from '@/shared/ui';

/** Covers its parent with a pin's photo, its page's image, or an icon for a page without one. */
export function PinThumbnail({ pin }: { pin: InspirationPin }): ReactNode {
  if (pin.kind === 'photo') return <ContentThumbnail row={pin} />;
  return (
    <FillImage
      uri={pin.imageUrl ?? undefined}
      fallback={
        <View className="absolute inset-0 items-center justify-center bg-info-fill">
          <Icon icon={Globe} color="info" size={32} strokeWidth={1.5} />
        </View>
      }
    />
  );
}
