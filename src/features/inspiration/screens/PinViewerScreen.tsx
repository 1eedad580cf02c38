import type { StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InspirationPin } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import {
  IconButton,
  MenuButton,
  MissingRowScreen,
  Screen,
  StackHeader,
  useDisclosure,
} from '@/shared/ui';

import { PinEditSheet } from '../components/PinEditSheet';
import { PinItemSheet } from '../components/PinItemSheet';
import { PinPager } from '../components/PinPager';
import { PinPanel } from '../components/PinPanel';
import type { PinScope } from '../domain/pins';
import { usePinMenu } from '../hooks/usePinMenu';
import { useCanEditPin, usePinLabel, usePins } from '../hooks/usePins';

interface PinViewerProps {
  pin: InspirationPin;
  pins: readonly InspirationPin[];
  onSelect: (pinId: string) => void;
}

function PinViewer({ pin, pins, onSelect }: PinViewerProps): ReactNode {
  const { t } = useTranslation('inspiration');
  const label = usePinLabel(pin);
  const canEdit = useCanEditPin(pin);
  const menuActions = usePinMenu(pin);
  const editSheet = useDisclosure();
  const itemSheet = useDisclosure();
  const index = pins.indexOf(pin);
  const selectIndex = (nextIndex: number): void => onSelect((pins[nextIndex] ?? pin).id);

  return (
    <Screen>
      <StackHeader title={t('viewer.position', { position: index + 1, total: pins.length })}>
        {canEdit && (
          <IconButton
            icon={Pencil}
            color="foreground"
            label={t('edit.title')}
            onPress={editSheet.open}
          />
        )}
        <MenuButton title={label} actions={menuActions} />
      </StackHeader>
      <View className="flex-1">
        <PinPager pins={pins} index={index} onIndexChange={selectIndex} />
      </View>
      <PinPanel
        pin={pin}
        onPrevious={index > 0 ? () => selectIndex(index - 1) : undefined}
        onNext={index < pins.length - 1 ? () => selectIndex(index + 1) : undefined}
        onEdit={editSheet.open}
        onAddToChecklist={itemSheet.open}
      />
      {editSheet.isOpen && <PinEditSheet pin={pin} onClose={editSheet.close} />}
      {itemSheet.isOpen && <PinItemSheet pin={pin} onClose={itemSheet.close} />}
    </Screen>
  );
}

export function PinViewerScreen({
  route,
}: StaticScreenProps<{ pinId: string } & PinScope>): ReactNode {
  const [pinId, setPinId] = useState(route.params.pinId);
  const pin = useRow('inspirationPin', pinId);
  const pins = usePins(route.params);
  if (!pin) return <MissingRowScreen />;
  // A pin that was just moved or untagged has left its scope, but stays on screen.
  return <PinViewer pin={pin} pins={pins.includes(pin) ? pins : [pin]} onSelect={setPinId} />;
}
