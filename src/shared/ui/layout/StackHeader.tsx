import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

interface StackHeaderProps {
  title?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** Icon buttons or a `MenuButton`. */
  children?: ReactNode;
}

export function StackHeader({ title, isModal = false, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-12 flex-row items-center gap-1 px-2.5">
      <IconButton
        icon={isModal ? X : ChevronLeft}
        color="foreground"
        label={t(isModal ? 'close' : 'back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title ? (
          <Text variant="heading" role="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row">{children}</View>
    </View>
  );
}
