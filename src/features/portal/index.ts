import { PortalProjectScreen } from './screens/PortalProjectScreen';

export { default as portalStrings } from './locales/en.json';
export { PortalScreen } from './screens/PortalScreen';

export const portalRoutes = {
  PortalProject: { screen: PortalProjectScreen, linking: 'portal/:projectId' },
};
