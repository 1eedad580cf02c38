import Bath from 'lucide-react-native/icons/bath';
import Columns2 from 'lucide-react-native/icons/columns-2';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Fence from 'lucide-react-native/icons/fence';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Grip from 'lucide-react-native/icons/grip';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Layers from 'lucide-react-native/icons/layers';
import Microwave from 'lucide-react-native/icons/microwave';
import MirrorRectangular from 'lucide-react-native/icons/mirror-rectangular';
import Package from 'lucide-react-native/icons/package';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Scroll from 'lucide-react-native/icons/scroll';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import SquareStack from 'lucide-react-native/icons/square-stack';
import Toilet from 'lucide-react-native/icons/toilet';
import Trash from 'lucide-react-native/icons/trash';

import { findTemplateItem, type TemplateItem } from '@/features/templates';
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

const TEMPLATE_ITEM_ICONS: Record<NonNullable<TemplateItem['icon']>, IconComponent> = {
  bathtub: Bath,
  door: DoorClosed,
  dumpster: Trash,
  fan: Fan,
  hardware: Grip,
  mirror: MirrorRectangular,
  oven: Microwave,
  roll: Scroll,
  shower: ShowerHead,
  sink: Droplets,
  toilet: Toilet,
  window: Grid2x2,
};

export function getItemIcon(item: Pick<Item, 'category' | 'templateItemId'>): IconComponent {
  const iconKey = findTemplateItem(item.templateItemId)?.icon;
  return iconKey ? TEMPLATE_ITEM_ICONS[iconKey] : CATEGORY_ICONS[item.category];
}

export const ITEM_STATUS_TONES: Record<Item['status'], Tone> = {
  to_order: 'neutral',
  ordered: 'accent',
  shipped: 'info',
  delivered: 'success',
  installed: 'success',
};
