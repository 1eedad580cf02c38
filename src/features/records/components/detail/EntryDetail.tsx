import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradeBanner } from '@/features/plans';
import { CallButton } from '@/features/professionals';
import { RecallAlert, RecallStatusSection } from '@/features/recalls';
import { SyncIndicator } from '@/features/sync-status';
import type { RecordEntry } from '@/shared/domain/entities';
import {
  MenuButton,
  NameSheet,
  Screen,
  ScrollBody,
  StackHeader,
  useDisclosure,
  type MenuAction,
} from '@/shared/ui';

import { getEntryTitle } from '../../domain/entries';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import { DeviceOnlyBanner } from '../DeviceOnlyBanner';
import { ContactSection } from './ContactSection';
import { ContextSection } from './ContextSection';
import { EntryHeading } from './EntryHeading';
import { FilesSection } from './FilesSection';
import { PaymentSection } from './PaymentSection';
import { ProductSection } from './ProductSection';

export function EntryDetail({ entry }: { entry: RecordEntry }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const editor = useEntryEditor(entry);
  const renameSheet = useDisclosure();
  const editActions: MenuAction[] = [
    { label: t('common:rename'), icon: Pencil, onPress: renameSheet.open },
  ];
  const removalActions: MenuAction[] = [
    { label: t('common:delete'), icon: Trash, tone: 'destructive', onPress: editor.deleteEntry },
  ];

  return (
    <Screen>
      <StackHeader>
        {entry.phone && <CallButton name={entry.name} phone={entry.phone} />}
        <MenuButton
          title={getEntryTitle(entry)}
          actions={[
            ...(editor.isReadOnly ? [] : editActions),
            ...(editor.canDelete ? removalActions : []),
          ]}
        />
      </StackHeader>
      <SyncIndicator />
      <ScrollBody>
        <EntryHeading entry={entry} />
        <RecallAlert product={entry} />
        {editor.isDeviceOnly && <DeviceOnlyBanner />}
        {editor.isLockedByPlan && (
          <UpgradeBanner
            reason="records"
            title={t('detail.lockedTitle')}
            message={t('detail.lockedMessage')}
          />
        )}
        {entry.kind === 'professional' ? (
          <ContactSection {...editor} />
        ) : (
          <ProductSection {...editor} />
        )}
        <RecallStatusSection product={entry} />
        <PaymentSection {...editor} />
        <FilesSection {...editor} />
        <ContextSection {...editor} />
      </ScrollBody>
      {renameSheet.isOpen && (
        <NameSheet
          title={t('common:rename')}
          initialValue={entry.name}
          onSave={name => editor.updateEntry({ name })}
          onClose={renameSheet.close}
        />
      )}
    </Screen>
  );
}
