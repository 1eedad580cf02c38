import { accountStrings } from '@/features/account';
import { activityStrings } from '@/features/activity';
import { authStrings } from '@/features/auth';
import { budgetStrings } from '@/features/budget';
import { checklistStrings } from '@/features/checklist';
import { checklistTransferStrings } from '@/features/checklist-transfer';
import { dashboardStrings } from '@/features/dashboard';
import { deliveriesStrings } from '@/features/deliveries';
import { digestStrings } from '@/features/digest';
import { exportStrings } from '@/features/export';
import { filesStrings } from '@/features/files';
import { forecastStrings } from '@/features/forecast';
import { homesStrings } from '@/features/homes';
import { inspirationStrings } from '@/features/inspiration';
import { itemDetailStrings } from '@/features/item-detail';
import { mailboxStrings } from '@/features/mailbox';
import { membersStrings } from '@/features/members';
import { notesStrings } from '@/features/notes';
import { notificationsStrings } from '@/features/notifications';
import { plansStrings } from '@/features/plans';
import { portalStrings } from '@/features/portal';
import { professionalsStrings } from '@/features/professionals';
import { projectWorkspaceStrings } from '@/features/project-workspace';
import { projectsStrings } from '@/features/projects';
import { proposalsStrings } from '@/features/proposals';
import { recallsStrings } from '@/features/recalls';
import { recordsStrings } from '@/features/records';
import { remindersStrings } from '@/features/reminders';
import { roomsStrings } from '@/features/rooms';
import { scheduleStrings } from '@/features/schedule';
import { searchStrings } from '@/features/search';
import { settingsStrings } from '@/features/settings';
import { syncStatusStrings } from '@/features/sync-status';
import { templatesStrings } from '@/features/templates';
import { todosStrings } from '@/features/todos';

/** The i18next namespace of each feature. */
export const featureStrings = {
  account: accountStrings,
  activity: activityStrings,
  auth: authStrings,
  budget: budgetStrings,
  checklist: checklistStrings,
  checklistTransfer: checklistTransferStrings,
  dashboard: dashboardStrings,
  deliveries: deliveriesStrings,
  digest: digestStrings,
  export: exportStrings,
  files: filesStrings,
  forecast: forecastStrings,
  homes: homesStrings,
  inspiration: inspirationStrings,
  itemDetail: itemDetailStrings,
  mailbox: mailboxStrings,
  members: membersStrings,
  notes: notesStrings,
  notifications: notificationsStrings,
  plans: plansStrings,
  portal: portalStrings,
  professionals: professionalsStrings,
  projectWorkspace: projectWorkspaceStrings,
  projects: projectsStrings,
  proposals: proposalsStrings,
  recalls: recallsStrings,
  records: recordsStrings,
  reminders: remindersStrings,
  rooms: roomsStrings,
  schedule: scheduleStrings,
  search: searchStrings,
  settings: settingsStrings,
  syncStatus: syncStatusStrings,
  templates: templatesStrings,
  todos: todosStrings,
};
