import Crown from 'lucide-react-native/icons/crown';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Users from 'lucide-react-native/icons/users';

import type { Role } from '@/shared/domain/entities';
import type { IconComponent, Tone } from '@/shared/ui';

export const ROLE_APPEARANCES: Record<Role, { icon: IconComponent; tone: Tone }> = {
  owner: { icon: Crown, tone: 'info' },
  cohomeowner: { icon: Users, tone: 'info' },
  contractor: { icon: HardHat, tone: 'accent' },
};
