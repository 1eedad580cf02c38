import { isWebUrl } from '@/shared/infrastructure/webUrl';
import type { ExternalLinks } from '@/shared/ports';

export interface FakeLinks extends ExternalLinks {
  /** Web URLs as given, `tel:<number>` and `app-settings:`, in the order opened. */
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];

  function recordUrl(url: string): boolean {
    openedUrls.push(url);
    return true;
  }

  return {
    openedUrls,
    openUrl: async url => isWebUrl(url) && recordUrl(url),
    dialPhoneNumber: async phoneNumber => recordUrl(`tel:${phoneNumber}`),
    openAppSettings: async () => recordUrl('app-settings:'),
  };
}
