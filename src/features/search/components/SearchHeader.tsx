import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/shared/domain/limits';
import { Icon, IconButton, useThemeColors } from '@/shared/ui';

interface SearchHeaderProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchHeader({ query, onChange }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useNavigation();
  const colors = useThemeColors();
  const input = useRef<TextInput>(null);

  const clearQuery = (): void => {
    onChange('');
    input.current?.focus();
  };

  return (
    <View className="flex-row items-center gap-1 py-1 pl-2.5 pr-gutter">
      <IconButton
        icon={ChevronLeft}
        color="foreground"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 flex-row items-center gap-2 rounded-control border border-border bg-card pl-3.5">
        <Icon icon={Search} size={18} />
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={t('label')}
          placeholder={t('label')}
          placeholderTextColor={colors['muted-foreground']}
          value={query}
          onChangeText={onChange}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          className="min-h-12 min-w-0 flex-1 p-0 text-body text-foreground web:outline-none"
        />
        {query !== '' && <IconButton icon={X} label={t('clear')} onPress={clearQuery} />}
      </View>
    </View>
  );
}
