import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { useHomeReader } from '@/shared/sync';
import { Button, CardList, ChoiceRow, Sheet, Text, TextField } from '@/shared/ui';

import { searchItems } from '../domain/searchItems';
import { getItemIcon } from './itemAppearance';

const MAX_VISIBLE_ITEM_COUNT = 50;

interface ItemPickerSheetProps {
  title: string;
  /** Listed in the given order. */
  items: readonly Item[];
  selectedIds?: readonly string[];
  /** Keeps the sheet open, so that `onSelect` can toggle several items. */
  isMultiple?: boolean;
  onSelect: (item: Item) => void;
  onClose: () => void;
}

export function ItemPickerSheet({
  title,
  items,
  selectedIds = [],
  isMultiple = false,
  onSelect,
  onClose,
}: ItemPickerSheetProps): ReactNode {
  const { t } = useTranslation(['checklist', 'common']);
  const reader = useHomeReader();
  const [query, setQuery] = useState('');
  const matches = searchItems(items, query);
  const hiddenCount = matches.length - MAX_VISIBLE_ITEM_COUNT;

  const describeItem = (item: Item): string =>
    [reader.getRow('project', item.projectId)?.name, item.vendor, t(`status.${item.status}`)]
      .filter(Boolean)
      .join(' · ');

  const selectItem = (item: Item): void => {
    if (!isMultiple) {
      onClose();
    }
    onSelect(item);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={isMultiple && <Button label={t('common:done')} onPress={onClose} />}
    >
      <TextField label={t('picker.search')} value={query} onChange={setQuery} autoCorrect={false} />
      {matches.length === 0 ? (
        <Text color="muted-foreground" className="py-6 text-center">
          {t(items.length === 0 ? 'picker.empty' : 'picker.noMatch')}
        </Text>
      ) : (
        <CardList>
          {matches.slice(0, MAX_VISIBLE_ITEM_COUNT).map(item => (
            <ChoiceRow
              key={item.id}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={item.name}
              description={describeItem(item)}
              icon={getItemIcon(item)}
              isSelected={selectedIds.includes(item.id)}
              onPress={() => selectItem(item)}
            />
          ))}
        </CardList>
      )}
      {hiddenCount > 0 && (
        <Text variant="secondary" className="text-center">
          {t('picker.more', { count: hiddenCount })}
        </Text>
      )}
    </Sheet>
  );
}
