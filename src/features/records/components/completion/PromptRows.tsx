import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemIcon, PaintColorSheet, PaintSwatch, WarrantySheet } from '@/features/checklist';
import { updateRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';
import { useCommit, useRow } from '@/shared/sync';
import { ListRow, Text, useDisclosure } from '@/shared/ui';

import { joinFacts } from '../../domain/joinFacts';
import { WarrantyBadge } from '../WarrantyBadge';

function AddLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="secondaryStrong" color="primary">
      {label}
    </Text>
  );
}

export function PaintPromptRow({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('records');
  const commit = useCommit();
  const room = useRow('room', item.roomId);
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        leading={<PaintSwatch color={item.paintSwatch} />}
        title={item.name}
        subtitle={joinFacts([item.paintColor, room?.name])}
        trailing={item.paintColor === null && <AddLabel label={t('complete.addColor')} />}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PaintColorSheet
          value={item}
          onSave={paint => commit([updateRow('item', item.id, paint)])}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function WarrantyPromptRow({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('records');
  const commit = useCommit();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={getItemIcon(item)}
        title={item.name}
        trailing={
          item.warrantyUntil ? (
            <WarrantyBadge warrantyUntil={item.warrantyUntil} />
          ) : (
            <AddLabel label={t('complete.addWarranty')} />
          )
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <WarrantySheet
          value={item.warrantyUntil}
          purchaseDate={item.orderDate}
          onChange={warrantyUntil => commit([updateRow('item', item.id, { warrantyUntil })])}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
