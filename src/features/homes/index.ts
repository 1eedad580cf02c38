import { CreateHomeScreen } from './screens/CreateHomeScreen';

export { HomeGate } from './components/HomeGate';
export { HomeSwitcherButton } from './components/HomeSwitcherButton';
export { HomeSwitcherSheet } from './components/HomeSwitcherSheet';
export { useCreateHomePrompt } from './hooks/useCreateHomePrompt';
export { useCurrencyChoices, useUnitChoices } from './hooks/useHomeChoices';
export { default as homesStrings } from './locales/en.json';

export const homesRoutes = {
  CreateHome: { screen: CreateHomeScreen, options: { animation: 'slide_from_bottom' } },
} as const;
