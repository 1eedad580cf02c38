import type { ReactNode } from 'react';

import type { Milliunits } from '@/shared/domain/money';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Text } from '@/shared/ui';

/** "$7,412 / $13,900", or only `amount` when `total` is zero. */
export function AmountText({
  amount,
  total = 0,
}: {
  amount: Milliunits;
  total?: Milliunits;
}): ReactNode {
  const format = useFormatters();
  return (
    <Text variant="secondaryStrong" color={amount < 0 ? 'success' : 'foreground'}>
      {format.money(amount)}
      {total > 0 && (
        <Text variant="secondary" className="font-normal">{` / ${format.money(total)}`}</Text>
      )}
    </Text>
  );
}
