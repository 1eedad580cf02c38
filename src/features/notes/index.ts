import { NoteEditorScreen } from './screens/NoteEditorScreen';

export { summarizeNote } from './application/summarizeNote';
export { NotesTab } from './components/NotesTab';
export { default as notesStrings } from './locales/en.json';

export const notesRoutes = { NoteEditor: NoteEditorScreen };
