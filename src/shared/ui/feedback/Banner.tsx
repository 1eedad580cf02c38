import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { TONE_COLORS, TONE_FILL_CLASSES, type Tone } from '../theme/tones';

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  /** Makes the text a button. */
  onPress?: () => void;
  onDismiss?: () => void;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  onDismiss,
  children,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const color = TONE_COLORS[tone];
  const bodyClasses = 'flex-1 flex-row items-center gap-3 px-3.5 py-3';
  const body = (
    <>
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && !onDismiss && <Icon icon={ChevronRight} color={color} size={18} />}
    </>
  );
  return (
    <View className={clsx('rounded-card', TONE_FILL_CLASSES[tone])}>
      <View className="flex-row items-center">
        {onPress ? (
          <Pressable
            role="button"
            onPress={() => onPress()}
            className={clsx(bodyClasses, 'active:opacity-70')}
          >
            {body}
          </Pressable>
        ) : (
          <View className={bodyClasses}>{body}</View>
        )}
        {onDismiss && (
          <IconButton
            icon={X}
            color={color}
            label={t('dismissNamed', { name: title })}
            onPress={onDismiss}
          />
        )}
      </View>
      {children ? <View className="gap-2 px-3.5 pb-3.5">{children}</View> : null}
    </View>
  );
}
