import type { Tone } from '../theme/tones';
import type { IconComponent } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
}

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
