import HardHat from 'lucide-react-native/icons/hard-hat';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, NO_PAINT, PaintColorSheet, type PaintFields } from '@/features/checklist';
import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import { ActionSheet, type Disclosure, type MenuAction } from '@/shared/ui';

import {
  ENTRY_TYPES,
  getEntryTypeFields,
  type EntryFields,
  type EntryType,
} from '../../domain/newEntry';
import { useCommitEntries } from '../../hooks/useCommitEntries';
import { NewEntrySheet } from './NewEntrySheet';

const TYPE_APPEARANCES: Record<EntryType, Pick<MenuAction, 'icon' | 'tone'>> = {
  paint: { icon: CATEGORY_ICONS.paint, tone: 'success' },
  appliance: { icon: CATEGORY_ICONS.appliance, tone: 'info' },
  purchase: { icon: ReceiptText, tone: 'warning' },
  professional: { icon: HardHat, tone: 'accent' },
};

interface NewEntryFlowProps {
  typeSheet: Disclosure;
  roomId: string | null;
  onCreated: (entryId: string, roomId: string | null) => void;
}

/** Asks for the type of a new entry while `typeSheet` is open, then for its main fields. */
export function NewEntryFlow({ typeSheet, roomId, onCreated }: NewEntryFlowProps): ReactNode {
  const { t } = useTranslation('records');
  const commitEntries = useCommitEntries();
  const [type, setType] = useState<EntryType | null>(null);
  const closeForm = (): void => setType(null);

  const createEntry = async (fields: EntryFields): Promise<boolean> => {
    const entryId = createId();
    const wasSaved = await commitEntries([createRow('recordEntry', entryId, fields)]);
    if (wasSaved) onCreated(entryId, fields.roomId ?? null);
    return wasSaved;
  };
  const createPaintEntry = (paint: PaintFields): Promise<boolean> =>
    createEntry({
      ...getEntryTypeFields('paint'),
      ...paint,
      name: paint.paintColor ?? t('type.paint.label'),
      roomId,
    });

  if (type === 'paint') {
    return <PaintColorSheet value={NO_PAINT} onSave={createPaintEntry} onClose={closeForm} />;
  }
  if (type) {
    return <NewEntrySheet type={type} roomId={roomId} onSave={createEntry} onClose={closeForm} />;
  }
  const actions = ENTRY_TYPES.map(entryType => ({
    ...TYPE_APPEARANCES[entryType],
    label: t(`type.${entryType}.label`),
    description: t(`type.${entryType}.description`),
    onPress: () => setType(entryType),
  }));
  return (
    typeSheet.isOpen && (
      <ActionSheet title={t('list.add')} actions={actions} onClose={typeSheet.close} />
    )
  );
}
