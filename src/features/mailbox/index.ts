import mailboxStrings from './locales/en.json';
import { AssignMessageScreen } from './screens/AssignMessageScreen';
import { MailMessageScreen } from './screens/MailMessageScreen';

export { useMailboxAttentionCount } from './hooks/useMailboxQueries';
export { MailboxScreen } from './screens/MailboxScreen';
export { mailboxStrings };

export const mailboxRoutes = {
  MailMessage: { screen: MailMessageScreen, linking: 'mailbox/:messageId' },
  AssignMessage: AssignMessageScreen,
};
