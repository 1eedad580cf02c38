import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends Omit<FieldProps<string | null | undefined>, 'onChange'> {
  icon?: IconComponent;
  onPress: () => void;
}

/** A field whose value comes from a picker that the caller opens. */
export function PickerField({
  value,
  icon = ChevronDown,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const text = value || t('choose');
  return (
    <FieldFrame
      {...frameProps}
      trailing={<Icon icon={icon} />}
      pressableProps={{
        role: 'button',
        'aria-label': `${frameProps.label}: ${text}`,
        onPress: () => onPress(),
      }}
    >
      <Text color={value ? 'foreground' : 'muted-foreground'}>{text}</Text>
    </FieldFrame>
  );
}
