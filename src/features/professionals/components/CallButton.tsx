import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/ports';
import { IconButton, showToast } from '@/shared/ui';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation('professionals');
  const { links } = useServices();

  const dialNumber = async (): Promise<void> => {
    if (!(await links.dialPhoneNumber(phone))) {
      showToast({ message: t('callFailed', { phone }), isError: true });
    }
  };
  return (
    <IconButton icon={Phone} color="primary" label={t('call', { name })} onPress={dialNumber} />
  );
}
