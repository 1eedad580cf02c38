import { ProfessionalsScreen } from './screens/ProfessionalsScreen';

export { buildProjectAssignment } from './application/buildProjectAssignment';
export { ProfessionalField } from './components/ProfessionalField';
export { ProfessionalRow } from './components/ProfessionalRow';
export { default as professionalsStrings } from './locales/en.json';

export const professionalsRoutes = { Professionals: ProfessionalsScreen };
