import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { ProgressBar, Text } from '@/shared/ui';

import type { Balance } from '../domain/balances';

/** "Paid X of Y" with a bar, as a row of a `CardList`. Renders nothing without a cost. */
export function PaidProgress({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const { cost, paid, remaining } = balance;
  if (cost === 0) return null;

  const label =
    paid === cost
      ? t('price.payment.full')
      : t('paidOf', { paid: format.money(paid), cost: format.money(cost) });
  return (
    <View className="gap-2 border-t border-border px-3.5 py-3">
      <Text variant="secondaryStrong">{label}</Text>
      <ProgressBar label={label} value={paid / cost} color={remaining ? 'primary' : 'chart-2'} />
    </View>
  );
}
