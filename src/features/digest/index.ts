export { DigestBanner } from './components/DigestBanner';
export { DigestScheduler } from './components/DigestScheduler';
export { default as digestStrings } from './locales/en.json';
