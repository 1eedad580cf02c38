import HardHat from 'lucide-react-native/icons/hard-hat';

import { getItemIcon } from '@/features/checklist';
import type { RecordEntry } from '@/shared/domain/entities';
import type { IconComponent, Tone } from '@/shared/ui';

export function getEntryAppearance(entry: RecordEntry): { icon: IconComponent; tone: Tone } {
  return entry.kind === 'professional'
    ? { icon: HardHat, tone: 'accent' }
    : { icon: getItemIcon(entry), tone: 'neutral' };
}
