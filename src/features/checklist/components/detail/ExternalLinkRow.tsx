import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, Text } from '@/shared/ui';

import { useOpenLink } from '../../hooks/useOpenLink';

export function ExternalLinkRow({ label, url }: { label: string; url: string }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Pressable
      role="link"
      onPress={() => openLink(url)}
      className="min-h-12 flex-row items-center gap-2 border-t border-border px-3.5 py-3 active:bg-muted"
    >
      <Text variant="bodyMedium" color="primary" className="flex-1">
        {label}
      </Text>
      <Icon icon={ExternalLink} color="primary" size={18} />
    </Pressable>
  );
}
