import Bath from 'lucide-react-native/icons/bath';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import House from 'lucide-react-native/icons/house';

import type { IconComponent, Tone } from '@/shared/ui';

import type { ProjectTemplate } from '../domain/templateSchema';

/** Props for an `IconTile` or a `ListRow`. */
export const TEMPLATE_APPEARANCES: Record<
  ProjectTemplate['key'],
  { icon: IconComponent; tone: Tone }
> = {
  kitchen: { icon: CookingPot, tone: 'info' },
  bathroom: { icon: Bath, tone: 'success' },
  basement: { icon: BrickWall, tone: 'warning' },
  multiroom: { icon: House, tone: 'accent' },
};
