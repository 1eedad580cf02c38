import { SearchScreen } from './screens/SearchScreen';

export { SearchButton } from './components/SearchButton';
export { default as searchStrings } from './locales/en.json';

export const searchRoutes = { Search: SearchScreen };
