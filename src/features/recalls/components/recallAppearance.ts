import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent, Tone } from '@/shared/ui';

import type { RecallState } from '../domain/recallState';

export const RECALL_APPEARANCES: Record<RecallState, { icon: IconComponent; tone: Tone }> = {
  confirmed: { icon: OctagonAlert, tone: 'destructive' },
  possible: { icon: TriangleAlert, tone: 'destructive' },
  dismissed: { icon: EyeOff, tone: 'neutral' },
  unidentified: { icon: Tag, tone: 'neutral' },
  locked: { icon: Lock, tone: 'accent' },
  unchecked: { icon: Clock, tone: 'neutral' },
  notFound: { icon: SearchCheck, tone: 'success' },
};
