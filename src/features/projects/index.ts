import { NewProjectScreen } from './screens/NewProjectScreen';

export { PastProjectsSection } from './components/PastProjectsSection';
export { ProjectMenuButton } from './components/ProjectMenuButton';
export { ProjectTile } from './components/ProjectTile';
export { useCanOpenProject } from './hooks/useCanOpenProject';
export { useStartNewProject } from './hooks/useStartNewProject';
export { default as projectsStrings } from './locales/en.json';

export const projectsRoutes = { NewProject: NewProjectScreen };
