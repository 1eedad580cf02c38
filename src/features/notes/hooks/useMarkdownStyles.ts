import { useMemo } from 'react';
import type { TextStyle } from 'react-native';

import { useThemeColors } from '@/shared/ui';

function buildHeadingStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize, lineHeight, fontWeight: '700', marginTop: 8, marginBottom: 8 };
}

/** Theme overrides by node type. react-native-markdown-display takes no class names. */
export function useMarkdownStyles(): Record<string, TextStyle> {
  const colors = useThemeColors();
  return useMemo(() => {
    const code = { backgroundColor: colors.muted, borderWidth: 0, fontSize: 13 };
    const codeBlock = { ...code, borderRadius: 12, padding: 12, marginBottom: 12 };
    const listMarker = { marginLeft: 4, color: colors['muted-foreground'] };
    return {
      body: { color: colors.foreground, fontSize: 15, lineHeight: 22 },
      heading1: buildHeadingStyle(26, 32),
      heading2: buildHeadingStyle(18, 24),
      heading3: buildHeadingStyle(15, 22),
      heading4: buildHeadingStyle(15, 22),
      heading5: buildHeadingStyle(15, 22),
      heading6: buildHeadingStyle(15, 22),
      paragraph: { marginTop: 0, marginBottom: 12 },
      textgroup: { flexShrink: 1 },
      bullet_list: { marginBottom: 12 },
      ordered_list: { marginBottom: 12 },
      list_item: { marginBottom: 4 },
      bullet_list_icon: listMarker,
      ordered_list_icon: listMarker,
      link: { color: colors.primary },
      blockquote: {
        backgroundColor: colors.muted,
        borderColor: colors.primary,
        borderLeftWidth: 3,
        marginLeft: 0,
        marginBottom: 12,
        paddingHorizontal: 12,
        paddingTop: 12,
      },
      code_inline: { ...code, padding: 0 },
      code_block: codeBlock,
      fence: codeBlock,
      hr: { backgroundColor: colors.border, marginBottom: 12 },
      table: { borderColor: colors.border, borderBottomWidth: 0, marginBottom: 12 },
      thead: { backgroundColor: colors.muted },
      tr: { borderColor: colors.border },
      th: { padding: 8, fontWeight: '600' },
      td: { padding: 8 },
    };
  }, [colors]);
}
