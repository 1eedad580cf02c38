import HardHat from 'lucide-react-native/icons/hard-hat';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Professional } from '@/shared/domain/entities';
import { useServices } from '@/shared/ports';
import { useActiveHome } from '@/shared/sync';
import { IconButton, ListRow, showToast, useDisclosure } from '@/shared/ui';

import { ProfessionalSheet } from './ProfessionalSheet';

/** A `CardList` row that edits the professional, with a button that calls them. */
export function ProfessionalRow({ professional }: { professional: Professional }): ReactNode {
  const { t } = useTranslation('professionals');
  const { links } = useServices();
  const canEdit = useActiveHome()?.capabilities.canUseBudget;
  const sheet = useDisclosure();
  const { name, trade, phone } = professional;

  const dialNumber = async (phoneNumber: string): Promise<void> => {
    if (!(await links.dialPhoneNumber(phoneNumber))) {
      showToast({ message: t('callFailed', { phone }), isError: true });
    }
  };

  return (
    <>
      <ListRow
        icon={HardHat}
        tone="accent"
        title={name}
        subtitle={[trade, phone].filter(Boolean).join(' · ')}
        onPress={canEdit ? sheet.open : undefined}
        trailingControl={
          phone ? (
            <IconButton
              icon={Phone}
              color="primary"
              label={t('call', { name })}
              onPress={() => dialNumber(phone)}
            />
          ) : undefined
        }
      />
      {sheet.isOpen && <ProfessionalSheet professional={professional} onClose={sheet.close} />}
    </>
  );
}
