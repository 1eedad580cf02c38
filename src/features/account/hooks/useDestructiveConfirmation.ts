import { useTranslation } from 'react-i18next';

import { useServices, type ConfirmationRequest } from '@/shared/ports';

type ConfirmationText = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'>;

export function useDestructiveConfirmation(): (text: ConfirmationText) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return text => dialogs.confirm({ ...text, cancelLabel: t('cancel'), isDestructive: true });
}
