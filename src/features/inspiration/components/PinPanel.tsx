import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadBadge, UploadNotice, useUploadStatus } from '@/features/files';
import type { InspirationPin } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import { Button, ButtonRow, Footer, IconButton, Text } from '@/shared/ui';

import { getSiteName } from '../domain/productUrl';
import { useCanEditPin, usePinLabel } from '../hooks/usePins';
import { PinTags } from './PinTags';

interface PinPanelProps {
  pin: InspirationPin;
  /** Undefined at the first and the last pin. */
  onPrevious?: () => void;
  onNext?: () => void;
  onEdit: () => void;
  onAddToChecklist: () => void;
}

/** The viewer's caption, tags and actions. */
export function PinPanel({
  pin,
  onPrevious,
  onNext,
  onEdit,
  onAddToChecklist,
}: PinPanelProps): ReactNode {
  const { t } = useTranslation('inspiration');
  const navigation = useNavigation();
  const label = usePinLabel(pin);
  const canEdit = useCanEditPin(pin);
  const boardName = useRow('board', pin.boardId)?.name;
  const isDeviceOnly = useUploadStatus(pin).state === 'deviceOnly';

  return (
    <Footer>
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1 items-start gap-0.5">
          <Text variant="heading" role="heading" numberOfLines={2}>
            {label}
          </Text>
          {isDeviceOnly ? (
            <UploadBadge row={pin} />
          ) : (
            <Text variant="secondary" numberOfLines={1} className="max-w-full">
              {pin.url ? getSiteName(pin.url) : boardName}
            </Text>
          )}
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('viewer.previous')}
          isDisabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <IconButton
          icon={ChevronRight}
          label={t('viewer.next')}
          isDisabled={!onNext}
          onPress={() => onNext?.()}
        />
      </View>
      <PinTags pin={pin} onAddTag={canEdit ? onEdit : undefined} />
      <UploadNotice row={pin} />
      <ButtonRow>
        {pin.url !== null && (
          <Button
            variant="secondary"
            icon={ArrowUpRight}
            label={t('page.open')}
            onPress={() => navigation.navigate('ProductPage', { pinId: pin.id })}
          />
        )}
        {isDeviceOnly && (
          <Button
            variant="secondary"
            icon={CloudUpload}
            label={t('backUp.action')}
            onPress={() => navigation.navigate('Paywall', { reason: 'photos' })}
          />
        )}
        {canEdit && (
          <Button
            icon={pin.url !== null || isDeviceOnly ? undefined : ListPlus}
            label={t('item.add')}
            onPress={onAddToChecklist}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}
