import { SettingsScreen } from './screens/SettingsScreen';

export { SettingsButton } from './components/SettingsButton';
export { default as settingsStrings } from './locales/en.json';

export const settingsRoutes = { Settings: { screen: SettingsScreen, linking: 'settings' } };
