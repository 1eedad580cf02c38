import { authStrings } from '@/features/auth';
import { checklistStrings } from '@/features/checklist';
import { homesStrings } from '@/features/homes';
import { mailboxStrings } from '@/features/mailbox';
import { templatesStrings } from '@/features/templates';

/** The i18next namespace of each feature. */
export const featureStrings = {
  auth: authStrings,
  checklist: checklistStrings,
  homes: homesStrings,
  mailbox: mailboxStrings,
  templates: templatesStrings,
};
