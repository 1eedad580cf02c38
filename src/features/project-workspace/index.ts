import { ProjectWorkspaceScreen } from './screens/ProjectWorkspaceScreen';

export { default as projectWorkspaceStrings } from './locales/en.json';

export const projectWorkspaceRoutes = {
  Project: { screen: ProjectWorkspaceScreen, linking: 'projects/:projectId/:tab?' },
};
