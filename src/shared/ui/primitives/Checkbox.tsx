import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-muted-foreground/70',
      )}
    >
      {isChecked && <Icon icon={Check} color="primary-foreground" size={14} strokeWidth={3} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isDisabled }: CheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}
