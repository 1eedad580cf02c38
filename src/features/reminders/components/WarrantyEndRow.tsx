import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenProduct } from '@/features/recalls';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Badge, ListRow } from '@/shared/ui';

import type { Warranty } from '../domain/warranties';

export function WarrantyEndRow({ warranty }: { warranty: Warranty }): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'warranty' });
  const format = useFormatters();
  const openProduct = useOpenProduct();
  return (
    <ListRow
      icon={ShieldCheck}
      tone="info"
      title={warranty.product.name}
      subtitle={t('endsOn', { date: format.date(warranty.endDate) })}
      trailing={<Badge tone="warning" label={t('daysLeft', { count: warranty.daysLeft })} />}
      onPress={() => openProduct(warranty.product)}
    />
  );
}
