import { authStrings } from '@/features/auth';
import { homesStrings } from '@/features/homes';
import { templatesStrings } from '@/features/templates';

/** The i18next namespace of each feature. */
export const featureStrings = {
  auth: authStrings,
  homes: homesStrings,
  templates: templatesStrings,
};
