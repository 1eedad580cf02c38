import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/ports';
import { showToast } from '@/shared/ui';

/** Returns a function that opens a URL in the browser, and shows an error toast if it cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation('checklist');
  const { links } = useServices();
  return async url => {
    if (!(await links.openUrl(url))) {
      showToast({ message: t('errors.openLink'), isError: true });
    }
  };
}
