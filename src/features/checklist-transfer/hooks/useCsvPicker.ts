import { useTranslation } from 'react-i18next';

import { type PickedFile, useServices } from '@/shared/ports';
import { showToast } from '@/shared/ui';

/** Returns a function that opens the document picker and passes the chosen file to `onPicked`. */
export function useCsvPicker(onPicked: (file: PickedFile) => void): () => Promise<void> {
  const { t } = useTranslation('checklistTransfer');
  const { pickers } = useServices();
  return async () => {
    const result = await pickers.pickDocument('csv').catch(() => null);
    if (result?.status === 'picked') {
      onPicked(result.file);
    } else if (result?.status !== 'cancelled') {
      showToast({ message: t('error.unreadable'), isError: true });
    }
  };
}
