import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Text, type TextColor } from '../primitives/Text';
import { RowBody } from './RowBody';

interface ValueRowProps {
  label: string;
  /** An empty value reads "Add" on a pressable row and "Not set" on a static one. */
  value: string | null | undefined;
  valueColor?: TextColor;
  onPress?: () => void;
}

export function ValueRow({ label, value, valueColor, onPress }: ValueRowProps): ReactNode {
  const { t } = useTranslation();
  const text = value || t(onPress ? 'add' : 'notSet');
  const emptyColor = onPress ? 'primary' : 'muted-foreground';
  return (
    <RowBody
      label={`${label}: ${text}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 border-t border-border px-3.5 py-3"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
        <Text color="muted-foreground" className="max-w-full">
          {label}
        </Text>
        <Text
          variant="bodyMedium"
          color={value ? valueColor : emptyColor}
          numberOfLines={3}
          className="max-w-full"
        >
          {text}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </RowBody>
  );
}
