import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import { RowSyncMarker } from '@/features/sync-status';
import type { Professional } from '@/shared/domain/entities';
import { useActiveHome } from '@/shared/sync';
import { ListRow, useDisclosure } from '@/shared/ui';

import { CallButton } from './CallButton';
import { ProfessionalSheet } from './ProfessionalSheet';

interface ProfessionalRowProps {
  professional: Professional;
  /** Replaces the call button. */
  trailingControl?: ReactNode;
}

/** A `CardList` row that edits the professional, with a button that calls them. */
export function ProfessionalRow({
  professional,
  trailingControl,
}: ProfessionalRowProps): ReactNode {
  const canEdit = useActiveHome()?.capabilities.canEdit;
  const sheet = useDisclosure();
  const { id, name, trade, phone } = professional;
  const callButton = phone ? <CallButton name={name} phone={phone} /> : undefined;
  return (
    <>
      <ListRow
        icon={HardHat}
        tone="accent"
        title={name}
        subtitle={[trade, phone].filter(Boolean).join(' · ')}
        onPress={canEdit ? sheet.open : undefined}
        trailing={<RowSyncMarker rowId={id} />}
        trailingControl={trailingControl ?? callButton}
      />
      {sheet.isOpen && <ProfessionalSheet professional={professional} onClose={sheet.close} />}
    </>
  );
}
