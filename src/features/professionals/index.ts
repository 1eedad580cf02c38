import { ProfessionalsScreen } from './screens/ProfessionalsScreen';

export { buildProjectAssignment } from './application/buildProjectAssignment';
export { CallButton } from './components/CallButton';
export { ProfessionalField } from './components/ProfessionalField';
export { ProfessionalRow } from './components/ProfessionalRow';
export { ProfessionalSheet } from './components/ProfessionalSheet';
export { isBlankOrDialable } from './domain/phone';
export { useProfessionalsAction } from './hooks/useProfessionalsAction';
export { default as professionalsStrings } from './locales/en.json';

export const professionalsRoutes = { Professionals: ProfessionalsScreen };
