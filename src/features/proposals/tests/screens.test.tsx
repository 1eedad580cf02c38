import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateRow } from '@/shared/domain/changes';
import type { DateProposal } from '@/shared/domain/entities';

import { buildRow, createTestApi, renderWithHome, TEST_HOME_ID } from '../../../../dev/testing';
import { PendingProposals } from '../components/PendingProposals';
import { ProposeDatesScreen } from '../screens/ProposeDatesScreen';

const project = buildRow('project', { startDate: '2027-01-10', status: 'active' });
const projectId = project.id;
const roughIn = buildRow('phase', { projectId, order: 0, durationDays: 10, status: 'done' });
// Flooring runs from Jan 20 to 24.
const flooring = buildRow('phase', { projectId, name: 'Flooring', order: 1, durationDays: 5 });
const rows = { project: [project], phase: [roughIn, flooring] };

function buildProposal(newStart: string, newEnd: string): DateProposal {
  return buildRow('dateProposal', { projectId, phaseId: flooring.id, newStart, newEnd });
}

/** Renders a proposal for Jan 22 to 28, and collects the bodies of approval requests. */
async function renderPendingProposal() {
  const proposal = buildProposal('2027-01-22', '2027-01-28');
  const api = createTestApi({ rows: { ...rows, dateProposal: [proposal] } });
  const approvals: unknown[] = [];
  api.setRoute(`POST /homes/${TEST_HOME_ID}/proposals/${proposal.id}/approve`, ({ body }) => {
    approvals.push(body);
    return { rows: {} };
  });
  return { ...(await renderWithHome(<PendingProposals />, { api })), api, approvals };
}

function renderForm() {
  const form = <ProposeDatesScreen route={{ params: { projectId } }} />;
  return renderWithHome(form, { rows, role: 'contractor' });
}

async function pickDate(label: RegExp, date: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: label }));
  await act(async () => fireEvent.changeText(screen.getByTestId('date-picker'), date));
}

describe('a pending proposal', () => {
  test('is approved with the lag and duration that give its dates', async () => {
    const { approvals } = await renderPendingProposal();

    fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

    await screen.findByText(/^Dates approved/);
    expect(approvals).toMatchObject([{ lagDays: 2, durationDays: 7 }]);
  });

  test('is not approved when the schedule on screen proves stale', async () => {
    const { api, approvals } = await renderPendingProposal();
    api.writeRows(TEST_HOME_ID, { phase: [{ ...roughIn, durationDays: 11 }] });

    fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

    await screen.findByText(/^The schedule just changed/);
    expect(approvals).toEqual([]);
  });

  test('can only be rejected once it no longer fits', async () => {
    const { device } = await renderPendingProposal();

    await act(() => device.commit([updateRow('phase', roughIn.id, { durationDays: 13 })]));

    expect(screen.getByText(/^Out of date/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('cannot be answered offline', async () => {
    const { device } = await renderPendingProposal();

    await act(async () => device.services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

describe('the proposal form', () => {
  test('names the earliest start when the start is too early', async () => {
    await renderForm();
    await pickDate(/^New start/, '2027-01-18');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send proposal' })));

    expect(
      await screen.findByText(/isn’t over yet. The earliest start is Jan 20/),
    ).toBeOnTheScreen();
  });

  test('keeps an offline proposal, with the length of the phase', async () => {
    const { device } = await renderForm();
    await act(async () => device.services.connectivity.setOnline(false));
    await pickDate(/^New start/, '2027-01-25');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Crew is busy'));

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send proposal' })));

    await screen.findByText(/^Proposal saved/);
    expect(device.reader.listRows('dateProposal')).toMatchObject([
      { phaseId: flooring.id, newStart: '2027-01-25', newEnd: '2027-01-29', status: 'pending' },
    ]);
  });
});

test('an archived project offers no proposal to decide', async () => {
  await renderWithHome(<PendingProposals projectId={projectId} />, {
    rows: {
      ...rows,
      project: [{ ...project, status: 'archived' }],
      dateProposal: [buildProposal('2027-01-22', '2027-01-28')],
    },
  });

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
