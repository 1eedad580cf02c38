import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRow, updateRow } from '@/shared/domain/changes';
import type { Item, Room } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome, useCommit } from '@/shared/sync';
import { type Disclosure, type MenuAction, useDisclosure } from '@/shared/ui';

import type { Calculation } from '../application/buildCalculatorChanges';
import { calculateItemQuantity } from '../domain/itemQuantity';
import { LENGTH_FIELDS } from '../domain/measurementForm';
import type { RoomDimensions } from '../domain/roomAreas';
import { useCalculatedItems } from './useCalculatedItems';
import { type Calculator, useCalculator } from './useCalculator';

interface RoomDetail {
  canEdit: boolean;
  linkedItems: readonly Item[];
  calculator: Calculator;
  /** Null while the selected surface is not measured. */
  calculation: Calculation | null;
  menuActions: MenuAction[];
  renameSheet: Disclosure;
  renameRoom: (name: string) => Promise<boolean>;
  /** The field to focus in the measurement sheet; null while the sheet is closed. */
  editedField: keyof RoomDimensions | null;
  setEditedField: (field: keyof RoomDimensions | null) => void;
  editMeasurements: () => void;
}

export function useRoomDetail(room: Room, initialItemId?: string): RoomDetail {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const commit = useCommit();
  const { units } = useFormatters();
  const canEdit = useActiveHome()?.capabilities.canEdit ?? false;
  const renameSheet = useDisclosure();
  const [editedField, setEditedField] = useState<keyof RoomDimensions | null>(null);

  const linkedItems = useCalculatedItems().items.filter(item => item.roomId === room.id);
  const calculator = useCalculator(linkedItems, initialItemId);
  const result = calculateItemQuantity(room, calculator.inputs, units);

  const editMeasurements = (): void =>
    setEditedField(LENGTH_FIELDS.find(field => room[field] === null) ?? 'lengthFt');
  const deleteRoom = async (): Promise<void> => {
    if (
      await commit([deleteRow('room', room.id)], {
        undoMessage: t('detail.deleted', { name: room.name }),
      })
    ) {
      navigation.goBack();
    }
  };
  const menuActions: MenuAction[] = [
    { label: t('detail.editMeasurements'), icon: Ruler, onPress: editMeasurements },
    { label: t('detail.rename'), icon: Pencil, onPress: renameSheet.open },
    {
      label: t('detail.delete'),
      description: t('detail.deleteEffect'),
      icon: Trash,
      tone: 'destructive',
      onPress: deleteRoom,
    },
  ];

  return {
    canEdit,
    linkedItems,
    calculator,
    calculation: result && { roomId: room.id, inputs: calculator.inputs, result },
    menuActions: canEdit ? menuActions : [],
    renameSheet,
    renameRoom: name =>
      commit([updateRow('room', room.id, { name })], {
        undoMessage: t('detail.renamed', { name }),
      }),
    editedField,
    setEditedField,
    editMeasurements,
  };
}
