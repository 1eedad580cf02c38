import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/shared/ports';
import { useCommit, useRow } from '@/shared/sync';
import { useDiscardConfirmation } from '@/shared/ui';

import { buildNoteSave } from '../application/buildNoteSave';
import { NoteDraft, type NoteDraftState } from '../application/noteDraft';

/** While editing, a remote body waits this long for a keystroke before it replaces the text. */
const REMOTE_BODY_DELAY_MS = 3000;

/** Binds a draft to the stored note, and saves it on backgrounding and on leaving the screen. */
export function useNoteDraft(
  projectId: string,
  noteId: string,
  isEditing: boolean,
): NoteDraftState & { draft: NoteDraft } {
  const navigation = useNavigation();
  const { clock, lifecycle } = useServices();
  const commit = useCommit();
  const confirmDiscard = useDiscardConfirmation();
  const storedBody = useRow('note', noteId)?.body;
  const [draft] = useState(
    () =>
      new NoteDraft(storedBody ?? null, (body, baseBody) =>
        commit([buildNoteSave({ id: noteId, projectId, body }, baseBody, clock.now())]),
      ),
  );
  const { text, status } = useStore(draft.state);

  useEffect(() => {
    if (storedBody === undefined || storedBody === text || status !== 'saved') return;
    const delayMs = isEditing ? REMOTE_BODY_DELAY_MS : 0;
    const timer = setTimeout(() => draft.acceptRemoteBody(storedBody), delayMs);
    return () => clearTimeout(timer);
  }, [draft, isEditing, status, storedBody, text]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(isInForeground => {
      if (!isInForeground) void draft.save();
    });
    return () => {
      unsubscribe();
      void draft.save();
    };
  }, [draft, lifecycle]);

  usePreventRemove(status !== 'saved', async ({ data }) => {
    if (!(await draft.save())) {
      if (!(await confirmDiscard())) return;
      draft.discard();
    }
    navigation.dispatch(data.action);
  });

  return { draft, text, status };
}
