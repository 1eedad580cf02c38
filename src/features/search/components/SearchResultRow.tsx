import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { PaintSwatch } from '@/features/checklist';
import { ListRow } from '@/shared/ui';

import { findMatchedText } from '../domain/matchedText';
import type { SearchVocabulary } from '../domain/searchFields';
import { useResultAppearance, type ScreenResult } from '../hooks/useResultAppearance';

const MAX_DETAIL_COUNT = 2;

interface SearchResultRowProps {
  result: ScreenResult;
  words: readonly string[];
  vocabulary: SearchVocabulary;
}

export function SearchResultRow({ result, words, vocabulary }: SearchResultRowProps): ReactNode {
  const { icon, swatch, title, details, open } = useResultAppearance(result);
  const matchedText = findMatchedText(result, vocabulary, words, [title, ...details].join(' '));
  return (
    <ListRow
      icon={icon}
      leading={swatch ? <PaintSwatch color={swatch} /> : undefined}
      title={title}
      subtitle={[matchedText, ...details].filter(Boolean).slice(0, MAX_DETAIL_COUNT).join(' · ')}
      onPress={() => {
        Keyboard.dismiss();
        open();
      }}
    />
  );
}
