import type { ReactNode } from 'react';

import { RecordsScreen } from '@/features/records';

export function RecordsTab(): ReactNode {
  return <RecordsScreen headerButtons={null} />;
}
