import { useTranslation } from 'react-i18next';

import { buildAppLink, useHomeNotifications } from '@/features/notifications';
import { useFormatters } from '@/shared/i18n/useFormatters';

const CONTRACTOR_STATUSES = ['approved', 'rejected'] as const;
const HOMEOWNER_STATUSES = ['pending'] as const;

/** Notifies homeowners of each new proposal, and a contractor of each decision. */
export function useProposalNotifications(): void {
  const { t } = useTranslation('proposals');
  const format = useFormatters();

  useHomeNotifications('schedule', (home, reader) => {
    const isContractor = home.role === 'contractor';
    return (isContractor ? CONTRACTOR_STATUSES : HOMEOWNER_STATUSES).flatMap(status =>
      reader.listRowsBy('dateProposal', 'status', status).map(proposal => ({
        // The server's push message has the same id, so the device shows only one of them.
        id: `${proposal.id}:${status}`,
        title: t(`notification.${status}`, {
          phaseName: reader.getRow('phase', proposal.phaseId)?.name ?? t('deletedPhase'),
        }),
        body: format.dateRange(proposal.newStart, proposal.newEnd),
        link: buildAppLink(
          isContractor ? `portal/${proposal.projectId}` : `proposals/${proposal.id}`,
          home.id,
        ),
      })),
    );
  });
}
