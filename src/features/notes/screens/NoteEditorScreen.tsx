import type { StaticScreenProps } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Footer,
  IconButton,
  MenuButton,
  MissingRowScreen,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '@/shared/ui';

import { MarkdownInput } from '../components/MarkdownInput';
import { NoteBanner } from '../components/NoteBanner';
import { NotePreview } from '../components/NotePreview';
import { NoteSaveStatus } from '../components/NoteSaveStatus';
import { useNoteEditor, type NoteRouteParams } from '../hooks/useNoteEditor';

function NoteEditorContent({ params }: { params: NoteRouteParams }): ReactNode {
  const { t } = useTranslation('notes');
  const editor = useNoteEditor(params);
  if (editor.isMissing) return <MissingRowScreen />;

  if (editor.isEditing) {
    return (
      <Screen>
        <StackHeader title={t(params.noteId ? 'title' : 'newNote')}>
          <IconButton
            icon={Eye}
            color="primary"
            label={t('editor.preview')}
            onPress={editor.showPreview}
          />
        </StackHeader>
        <View className="gap-2 px-gutter">
          <NoteSaveStatus editor={editor} />
          <NoteBanner editor={editor} />
        </View>
        <MarkdownInput text={editor.text} onChange={editor.setText} />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('title')}>
        <MenuButton title={t('title')} actions={editor.menuActions} />
      </StackHeader>
      <NoteSaveStatus editor={editor} />
      <ScrollBody>
        <NoteBanner editor={editor} />
        {editor.text.trim() === '' ? (
          <Text color="muted-foreground">{t('untitled')}</Text>
        ) : (
          <NotePreview text={editor.text} />
        )}
      </ScrollBody>
      {editor.isEditable && (
        <Footer>
          <Button icon={Pencil} label={t('editor.edit')} onPress={editor.startEditing} />
        </Footer>
      )}
    </Screen>
  );
}

export function NoteEditorScreen({ route }: StaticScreenProps<NoteRouteParams>): ReactNode {
  // Navigating to the current route only changes its params; the key gives that note its own draft.
  return <NoteEditorContent key={route.params.noteId} params={route.params} />;
}
