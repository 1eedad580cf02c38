import { ProposalReviewScreen } from './screens/ProposalReviewScreen';
import { ProposeDatesScreen } from './screens/ProposeDatesScreen';

export { LatestProposalNote } from './components/LatestProposalNote';
export { OwnProposalsSection } from './components/OwnProposalsSection';
export { PendingProposals } from './components/PendingProposals';
export { listProposablePhases } from './domain/proposals';
export { useProposalNotifications } from './hooks/useProposalNotifications';
export { default as proposalsStrings } from './locales/en.json';

export const proposalsRoutes = {
  ProposalReview: { screen: ProposalReviewScreen, linking: 'proposals/:proposalId' },
  ProposeDates: ProposeDatesScreen,
};
