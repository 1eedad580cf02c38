import type { ReactNode } from 'react';

import { FormattersProvider } from '@/shared/i18n/useFormatters';
import { useActiveHome } from '@/shared/sync';

/** Formats money and measurements in the active home's currency and units. */
export function HomeFormattersProvider({ children }: { children: ReactNode }): ReactNode {
  const home = useActiveHome();
  return (
    <FormattersProvider currency={home?.currency} units={home?.units}>
      {children}
    </FormattersProvider>
  );
}
