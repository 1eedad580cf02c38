import type { ReactNode } from 'react';

import { ExportButton } from '@/features/export';
import { RecordsScreen } from '@/features/records';
import { SearchButton } from '@/features/search';

export function RecordsTab(): ReactNode {
  return (
    <RecordsScreen
      headerButtons={
        <>
          <SearchButton />
          <ExportButton />
        </>
      }
    />
  );
}
