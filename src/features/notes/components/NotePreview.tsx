import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { useServices } from '@/shared/ports';
import { showToast, Text } from '@/shared/ui';

import { markdownParser } from '../application/markdownParser';
import { useMarkdownStyles } from '../hooks/useMarkdownStyles';

export function NotePreview({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('notes');
  const { links } = useServices();
  const styles = useMarkdownStyles();

  // The library's own rules would pass any URL to `Linking`, and would download images.
  const rules = useMemo<RenderRules>(() => {
    const openLink = async (url: string): Promise<void> => {
      if (!(await links.openUrl(url))) showToast({ message: t('preview.linkFailure') });
    };
    const renderLink = (node: ASTNode, children: ReactNode): ReactNode => (
      <Text
        key={node.key}
        role="link"
        color="primary"
        className="underline"
        onPress={() => openLink(node.attributes.href ?? node.attributes.src)}
      >
        {children}
      </Text>
    );
    return {
      link: renderLink,
      blocklink: renderLink,
      image: (node, _children, parents) => {
        const label = t('preview.image', {
          description: node.attributes.alt || node.attributes.src,
        });
        return parents.some(parent => parent.type === 'blocklink')
          ? label
          : renderLink(node, label);
      },
    };
  }, [links, t]);

  return (
    <Markdown markdownit={markdownParser} rules={rules} style={styles}>
      {text}
    </Markdown>
  );
}
