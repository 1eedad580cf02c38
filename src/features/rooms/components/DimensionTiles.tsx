import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { Text } from '@/shared/ui';

import { LENGTH_FIELDS } from '../domain/measurementForm';
import type { RoomDimensions } from '../domain/roomAreas';

interface DimensionTilesProps {
  room: RoomDimensions;
  isReadOnly: boolean;
  onEdit: (field: keyof RoomDimensions) => void;
}

export function DimensionTiles({ room, isReadOnly, onEdit }: DimensionTilesProps): ReactNode {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const tiles = [
    ...LENGTH_FIELDS.map(field => ({
      field,
      value: room[field] === null ? null : format.length(room[field]),
    })),
    { field: 'openingsSqFt' as const, value: format.area(room.openingsSqFt) },
  ];
  return (
    <View className="flex-row flex-wrap gap-1">
      {tiles.map(({ field, value }) => {
        const text = value ?? t(isReadOnly ? 'detail.notSet' : 'detail.add');
        return (
          <Pressable
            key={field}
            role="button"
            aria-label={`${t(`dimension.${field}`)}: ${text}`}
            disabled={isReadOnly}
            onPress={() => onEdit(field)}
            className="min-h-12 grow justify-center rounded-control border border-border px-2 py-1.5 active:bg-muted"
          >
            <Text variant="label">{t(`dimension.${field}`)}</Text>
            <Text variant="secondaryStrong" color={value || isReadOnly ? 'foreground' : 'primary'}>
              {text}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
