import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { UploadBadge, useUploadStatus } from '@/features/files';
import { RowSyncMarker } from '@/features/sync-status';
import type { InspirationPin } from '@/shared/domain/entities';
import { Icon, Text } from '@/shared/ui';

import { getTileAspectRatio, type PinScope } from '../domain/pins';
import { getSiteName } from '../domain/productUrl';
import { usePinLabel } from '../hooks/usePins';
import { PinThumbnail } from './PinThumbnail';

interface PinTileProps {
  pin: InspirationPin;
  /** The pins that the viewer pages through. */
  scope: PinScope;
  /** Replaces the pin's own. */
  aspectRatio?: number;
}

export function PinTile({
  pin,
  scope,
  aspectRatio = getTileAspectRatio(pin),
}: PinTileProps): ReactNode {
  const navigation = useNavigation();
  const label = usePinLabel(pin);
  const isUploaded = useUploadStatus(pin).state === 'uploaded';

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('PinViewer', { pinId: pin.id, ...scope })}
      className="gap-1.5 active:opacity-70"
    >
      <View className="overflow-hidden rounded-card bg-muted" style={{ aspectRatio }}>
        <PinThumbnail pin={pin} />
        <View className="absolute inset-x-2 bottom-2 items-start">
          <UploadBadge row={pin} />
        </View>
      </View>
      <View className="flex-row gap-1 px-1">
        <View className="flex-1">
          {pin.title !== null && (
            <Text variant="secondaryStrong" numberOfLines={2}>
              {pin.title}
            </Text>
          )}
          {pin.url !== null && (
            <View className="flex-row items-center gap-0.5">
              <Text variant="label" numberOfLines={1} className="shrink">
                {getSiteName(pin.url)}
              </Text>
              <Icon icon={ArrowUpRight} size={12} />
            </View>
          )}
        </View>
        {isUploaded && <RowSyncMarker rowId={pin.id} />}
      </View>
    </Pressable>
  );
}
