import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useThemeColors } from '@/shared/ui';

import { applyMarkdownFormat, type MarkdownFormat, type TextRange } from '../domain/formatting';
import { FormattingBar } from './FormattingBar';

interface MarkdownInputProps {
  text: string;
  onChange: (text: string) => void;
}

export function MarkdownInput({ text, onChange }: MarkdownInputProps): ReactNode {
  const { t } = useTranslation('notes');
  const colors = useThemeColors();
  const input = useRef<TextInput>(null);
  const endOfText = { start: text.length, end: text.length };
  const selection = useRef<TextRange>(endOfText);
  // Set only until the input reports a change: a permanently controlled selection disrupts typing.
  const [requestedSelection, setRequestedSelection] = useState<TextRange | undefined>(endOfText);

  const applyFormat = (format: MarkdownFormat): void => {
    const result = applyMarkdownFormat({ text, selection: selection.current }, format);
    selection.current = result.selection;
    onChange(result.text);
    setRequestedSelection(result.selection);
    input.current?.focus();
  };

  return (
    <>
      <TextInput
        ref={input}
        autoFocus
        multiline
        aria-label={t('editor.label')}
        placeholder={t('editor.placeholder')}
        placeholderTextColor={colors['muted-foreground']}
        textAlignVertical="top"
        value={text}
        selection={requestedSelection}
        onChangeText={value => {
          setRequestedSelection(undefined);
          onChange(value);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
        className="flex-1 px-gutter py-3 text-body leading-6 text-foreground web:outline-none"
      />
      <FormattingBar onFormat={applyFormat} />
    </>
  );
}
