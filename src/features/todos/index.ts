export { DueTodosSection } from './components/DueTodosSection';
export { TodosTab } from './components/TodosTab';
export type { Assignee } from './hooks/useAssigneeChoices';
export { default as todosStrings } from './locales/en.json';
