export { AccountSection } from './components/AccountSection';
export { AppearanceSection } from './components/AppearanceSection';
export { CrashBoundary } from './components/CrashBoundary';
export { DisplayNameRow } from './components/DisplayNameRow';
export { HomeSection } from './components/HomeSection';
export { ProfileSection } from './components/ProfileSection';
export { default as accountStrings } from './locales/en.json';
