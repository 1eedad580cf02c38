import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnmeasuredRoomBanner } from '@/features/rooms';
import type { Item } from '@/shared/domain/entities';
import {
  FilterBar,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  useBottomInset,
  useDisclosure,
} from '@/shared/ui';

import type { ChecklistEntry, StatusFilter } from '../../domain/checklistEntries';
import { ITEM_STATUSES } from '../../domain/itemOptions';
import { useChecklistTab } from '../../hooks/useChecklistTab';
import { useItemActions } from '../../hooks/useItemActions';
import { AddItemSheet } from './AddItemSheet';
import { ChecklistEmptyState } from './ChecklistEmptyState';
import { ChecklistItemRow } from './ChecklistItemRow';
import { ChecklistPhaseHeader } from './ChecklistPhaseHeader';
import { ItemActionSheet } from './ItemActionSheet';

const STATUS_FILTERS: readonly StatusFilter[] = ['all', ...ITEM_STATUSES];

export function ChecklistTab({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('checklist');
  const { entries, counts, filter, setFilter, isEditable } = useChecklistTab(projectId);
  const { setItemStatus } = useItemActions();
  const addSheet = useDisclosure();
  const [menuItem, setMenuItem] = useState<Item | null>(null);
  const bottomInset = useBottomInset();

  const markOrdered = useCallback((item: Item) => setItemStatus(item, 'ordered'), [setItemStatus]);

  const renderEntry = ({ item: entry }: { item: ChecklistEntry }): ReactElement =>
    entry.type === 'phase' ? (
      <ChecklistPhaseHeader phase={entry.phase} canInstallAll={isEditable && filter === 'all'} />
    ) : (
      <ChecklistItemRow
        item={entry.item}
        timing={entry.timing}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        onOpenMenu={isEditable ? setMenuItem : undefined}
        onMarkOrdered={isEditable && filter === 'to_order' ? markOrdered : undefined}
      />
    );

  return (
    <View className="flex-1">
      {counts.all > 0 && (
        <View className="pt-2">
          <FilterBar
            label={t('filter.label')}
            options={STATUS_FILTERS.map(value => ({
              value,
              label: `${t(value === 'all' ? 'filter.all' : `status.${value}`)} ${counts[value]}`,
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {entries.length === 0 ? (
        <ChecklistEmptyState
          filter={counts.all === 0 ? 'all' : filter}
          onAdd={isEditable ? addSheet.open : undefined}
          onShowAll={() => setFilter('all')}
        />
      ) : (
        // The key restarts the list at its top when the filter changes. Position anchoring is off
        // because it would scroll along with a row that an edit re-sorts.
        <FlashList
          key={filter}
          data={entries}
          ListHeaderComponent={
            isEditable && filter === 'all' ? <UnmeasuredRoomBanner projectId={projectId} /> : null
          }
          keyboardShouldPersistTaps="handled"
          renderItem={renderEntry}
          keyExtractor={entry => entry.key}
          maintainVisibleContentPosition={{ disabled: true }}
          getItemType={entry => entry.type}
          contentContainerStyle={{ paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE }}
        />
      )}
      {isEditable && counts.all > 0 && (
        <FloatingButton label={t('add.title')} onPress={addSheet.open} />
      )}
      {addSheet.isOpen && <AddItemSheet projectId={projectId} onClose={addSheet.close} />}
      {menuItem && <ItemActionSheet item={menuItem} onClose={() => setMenuItem(null)} />}
    </View>
  );
}
