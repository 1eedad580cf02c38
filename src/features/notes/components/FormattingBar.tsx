import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer, IconButton, type IconComponent } from '@/shared/ui';

import type { MarkdownFormat } from '../domain/formatting';

const BUTTONS: { format: MarkdownFormat; icon: IconComponent }[] = [
  { format: 'heading', icon: Heading },
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'bulletList', icon: List },
  { format: 'numberedList', icon: ListOrdered },
  { format: 'link', icon: Link },
];

interface FormattingBarProps {
  onFormat: (format: MarkdownFormat) => void;
}

export function FormattingBar({ onFormat }: FormattingBarProps): ReactNode {
  const { t } = useTranslation('notes');
  return (
    <Footer>
      <View
        role="toolbar"
        aria-label={t('format.toolbar')}
        className="-my-1.5 flex-row justify-between"
      >
        {BUTTONS.map(({ format, icon }) => (
          <IconButton
            key={format}
            icon={icon}
            color="foreground"
            label={t(`format.${format}`)}
            onPress={() => onFormat(format)}
          />
        ))}
      </View>
    </Footer>
  );
}
