import { authStrings } from '@/features/auth';
import { checklistStrings } from '@/features/checklist';
import { checklistTransferStrings } from '@/features/checklist-transfer';
import { homesStrings } from '@/features/homes';
import { roomsStrings } from '@/features/rooms';
import { templatesStrings } from '@/features/templates';

/** The i18next namespace of each feature. */
export const featureStrings = {
  auth: authStrings,
  checklist: checklistStrings,
  checklistTransfer: checklistTransferStrings,
  homes: homesStrings,
  rooms: roomsStrings,
  templates: templatesStrings,
};
