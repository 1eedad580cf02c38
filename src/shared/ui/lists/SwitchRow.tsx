import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import palette from '../theme/palette.json';
import { useThemeColors } from '../theme/colors';
import { ControlRow } from './ControlRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <ControlRow label={label} description={description}>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: palette.dark['muted-foreground'], true: colors.primary }}
        thumbColor={palette.light.card}
      />
    </ControlRow>
  );
}
