import { templatesStrings } from '@/features/templates';

/** The i18next namespace of each feature. */
export const featureStrings = {
  templates: templatesStrings,
};
