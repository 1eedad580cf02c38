import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, ProgressBar, Text } from '@/shared/ui';

export interface Comparison {
  actual: number;
  target: number;
  /** States the difference, such as "$420 under budget". */
  label: string;
}

interface ComparisonCardProps {
  label: string;
  figure: string;
  caption?: string;
  comparison: Comparison | null;
}

/** A final figure, and how it compares with its target if it had one. */
export function ComparisonCard({
  label,
  figure,
  caption,
  comparison,
}: ComparisonCardProps): ReactNode {
  const tone = comparison && comparison.actual > comparison.target ? 'warning' : 'success';
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full">
          <Text variant="secondary">{label}</Text>
          <Text variant="title">{figure}</Text>
        </View>
        {comparison && <Badge tone={tone} label={comparison.label} />}
      </View>
      {comparison && (
        <ProgressBar label={label} value={comparison.actual / comparison.target} color={tone} />
      )}
      {caption ? <Text variant="secondary">{caption}</Text> : null}
    </Card>
  );
}
