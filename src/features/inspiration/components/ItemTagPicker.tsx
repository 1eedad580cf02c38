import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemPickerSheet } from '@/features/checklist';
import { useRows } from '@/shared/sync';
import { Chip, ChipGroup, useDisclosure } from '@/shared/ui';

interface ItemTagPickerProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** A chip for each tagged item, and one that opens the list of all items. */
export function ItemTagPicker({ selectedIds, onChange }: ItemTagPickerProps): ReactNode {
  const { t } = useTranslation('inspiration');
  const sheet = useDisclosure();
  const items = [...useRows('item')].sort((a, b) => a.name.localeCompare(b.name));

  const toggleItem = (itemId: string): void =>
    onChange(
      selectedIds.includes(itemId)
        ? selectedIds.filter(id => id !== itemId)
        : [...selectedIds, itemId],
    );

  return (
    <ChipGroup>
      {items
        .filter(item => selectedIds.includes(item.id))
        .map(({ id, name }) => (
          <Chip key={id} kind="toggle" isSelected label={name} onPress={() => toggleItem(id)} />
        ))}
      <Chip icon={Plus} label={t('edit.tagItems')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ItemPickerSheet
          title={t('edit.tagItems')}
          items={items}
          selectedIds={selectedIds}
          isMultiple
          onSelect={item => toggleItem(item.id)}
          onClose={sheet.close}
        />
      )}
    </ChipGroup>
  );
}
