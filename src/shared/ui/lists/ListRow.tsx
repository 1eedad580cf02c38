import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextMinWidth } from '../layout/useTextMinWidth';
import { Icon, type IconComponent } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text, type TextColor } from '../primitives/Text';
import type { Tone } from '../theme/tones';
import { RowBody } from './RowBody';

export interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile, for a thumbnail or a swatch. */
  leading?: ReactNode;
  /** Content that is not itself a control, such as a badge or an amount. Even null replaces the chevron. */
  trailing?: ReactNode;
  /** Controls with their own touch targets, outside the row's. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  onPress,
  onLongPress,
}: ListRowProps): ReactNode {
  const minWidthStyle = useTextMinWidth(120);
  return (
    <View className="flex-row items-center border-t border-border">
      {leadingControl && <View className="pl-1.5">{leadingControl}</View>}
      <RowBody
        onPress={onPress}
        onLongPress={onLongPress}
        className={clsx(
          'min-h-14 flex-1 flex-row items-center gap-3 py-3',
          leadingControl ? 'pl-1' : 'pl-3.5',
          trailingControl ? 'pr-1' : 'pr-3.5',
        )}
      >
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="flex-1" style={minWidthStyle}>
            <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          {trailing}
        </View>
        {onPress && trailing === undefined && !trailingControl && (
          <Icon icon={ChevronRight} size={18} />
        )}
      </RowBody>
      {trailingControl && <View className="pr-1.5">{trailingControl}</View>}
    </View>
  );
}
