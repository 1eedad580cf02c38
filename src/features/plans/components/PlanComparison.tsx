import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text, useTextMinWidth } from '@/shared/ui';

import type { PaywallReason } from '../domain/paywallReason';

/** A boolean says whether the plan includes the feature; a string is a key under `allowance`. */
type Allowance = boolean | 'one' | 'two' | 'all' | 'unlimited' | 'onPhone' | 'freeStorage';

const FEATURES: { key: PaywallReason | 'planning'; free: Allowance; paid: Allowance }[] = [
  { key: 'planning', free: true, paid: true },
  { key: 'projects', free: 'one', paid: 'unlimited' },
  { key: 'templates', free: 'two', paid: 'all' },
  { key: 'budget', free: false, paid: true },
  { key: 'collaboration', free: false, paid: true },
  { key: 'recalls', free: false, paid: true },
  { key: 'photos', free: 'onPhone', paid: true },
  { key: 'records', free: 'onPhone', paid: true },
  { key: 'storage', free: 'freeStorage', paid: 'unlimited' },
];

function useAllowanceText(): (allowance: Allowance) => string {
  const { t } = useTranslation('plans');
  return allowance => {
    if (typeof allowance === 'string') return t(`allowance.${allowance}`);
    return t(allowance ? 'allowance.included' : 'allowance.excluded');
  };
}

function AllowanceCell({ value, isPaid }: { value: Allowance; isPaid: boolean }): ReactNode {
  const describeAllowance = useAllowanceText();
  const color = isPaid ? 'accent' : 'muted-foreground';
  return (
    <View className="flex-1 items-center">
      {typeof value === 'boolean' ? (
        <Icon icon={value ? Check : Minus} color={color} size={18} />
      ) : (
        <Text variant="labelStrong" color={color} className="max-w-full text-center">
          {describeAllowance(value)}
        </Text>
      )}
    </View>
  );
}

export function PlanComparison({
  highlightedReason,
}: {
  highlightedReason?: PaywallReason;
}): ReactNode {
  const { t } = useTranslation('plans');
  const describeAllowance = useAllowanceText();
  const labelMinWidth = useTextMinWidth(120);
  const cellsMinWidth = useTextMinWidth(140);
  return (
    <Card>
      <View aria-hidden className="flex-row flex-wrap py-3 pl-3.5">
        <View className="flex-1" style={labelMinWidth} />
        <View className="flex-1 flex-row" style={cellsMinWidth}>
          <Text variant="secondaryStrong" className="flex-1 text-center">
            {t('freeName')}
          </Text>
          <Text variant="secondaryStrong" color="accent" className="flex-1 text-center">
            {t('paidShortName')}
          </Text>
        </View>
      </View>
      {FEATURES.map(({ key, free, paid }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={t('comparisonRow', {
            feature: t(`feature.${key}`),
            free: describeAllowance(free),
            paid: describeAllowance(paid),
          })}
          className={clsx(
            'min-h-11 flex-row flex-wrap content-center items-center gap-y-1 border-t border-border py-2 pl-3.5',
            key === highlightedReason ? 'bg-muted' : 'bg-card',
          )}
        >
          <Text variant="secondary" color="foreground" className="flex-1" style={labelMinWidth}>
            {t(`feature.${key}`)}
          </Text>
          <View className="flex-1 flex-row items-center" style={cellsMinWidth}>
            <AllowanceCell value={free} isPaid={false} />
            <AllowanceCell value={paid} isPaid />
          </View>
        </View>
      ))}
    </Card>
  );
}
