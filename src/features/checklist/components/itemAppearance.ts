import Columns2 from 'lucide-react-native/icons/columns-2';
import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import SquareStack from 'lucide-react-native/icons/square-stack';

import type { Item } from '@/shared/domain/entities';
import type { IconComponent, Tone } from '@/shared/ui';

export const CATEGORY_ICONS: Record<Item['category'], IconComponent> = {
  cabinetry: Columns2,
  countertop: SquareStack,
  tile: Grid3x3,
  flooring: Layers,
  paint: PaintRoller,
  plumbing: Droplets,
  electrical: PlugZap,
  appliance: Refrigerator,
  fixture: LampCeiling,
  lumber: Fence,
  other: Package,
};

export const ITEM_STATUS_TONES: Record<Item['status'], Tone> = {
  to_order: 'neutral',
  ordered: 'accent',
  shipped: 'info',
  delivered: 'success',
  installed: 'success',
};
