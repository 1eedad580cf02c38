import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import type { Professional } from '@/shared/domain/entities';
import { useActiveHome } from '@/shared/sync';
import { ListRow, useDisclosure } from '@/shared/ui';

import { CallButton } from './CallButton';
import { ProfessionalSheet } from './ProfessionalSheet';

/** A `CardList` row that edits the professional, with a button that calls them. */
export function ProfessionalRow({ professional }: { professional: Professional }): ReactNode {
  const canEdit = useActiveHome()?.capabilities.canUseBudget;
  const sheet = useDisclosure();
  const { name, trade, phone } = professional;
  return (
    <>
      <ListRow
        icon={HardHat}
        tone="accent"
        title={name}
        subtitle={[trade, phone].filter(Boolean).join(' · ')}
        onPress={canEdit ? sheet.open : undefined}
        trailingControl={phone ? <CallButton name={name} phone={phone} /> : undefined}
      />
      {sheet.isOpen && <ProfessionalSheet professional={professional} onClose={sheet.close} />}
    </>
  );
}
