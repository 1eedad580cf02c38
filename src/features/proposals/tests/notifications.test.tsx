import { act, waitFor } from '@testing-library/react-native';

import type { DateProposal, Role } from '@/shared/domain/entities';

import { buildRow, renderHookWithHome, TEST_HOME_ID, TEST_USER_ID } from '../../../../dev/testing';
import type { TestDevice } from '../../../../dev/testing/testDevice';
import { useProposalNotifications } from '../hooks/useProposalNotifications';

const project = buildRow('project');
const flooring = buildRow('phase', { projectId: project.id, name: 'Flooring' });
const proposal = buildRow('dateProposal', {
  projectId: project.id,
  phaseId: flooring.id,
  proposerId: TEST_USER_ID,
  newStart: '2027-01-22',
  newEnd: '2027-01-28',
});

async function startDevice(role: Role, dateProposal: DateProposal[] = []): Promise<TestDevice> {
  const rows = { project: [project], phase: [flooring], dateProposal };
  return (await renderHookWithHome(useProposalNotifications, { role, rows })).device;
}

async function pullProposal(device: TestDevice, status: DateProposal['status']): Promise<void> {
  device.api.writeRows(TEST_HOME_ID, { dateProposal: [{ ...proposal, status }] });
  await act(() => device.engine.syncNow());
}

test('a homeowner is notified of a new proposal, with a link to it', async () => {
  const device = await startDevice('owner');

  await pullProposal(device, 'pending');

  await waitFor(() =>
    expect(device.services.notifications.listShown()).toMatchObject([
      {
        title: 'New dates proposed for Flooring',
        link: expect.stringContaining(`proposals/${proposal.id}`),
      },
    ]),
  );
});

test.each(['approved', 'rejected'] as const)(
  'a contractor is notified that their proposal was %s, with a link to the project',
  async status => {
    const device = await startDevice('contractor', [proposal]);

    await pullProposal(device, status);

    await waitFor(() =>
      expect(device.services.notifications.listShown()).toMatchObject([
        {
          title: `Your dates for Flooring were ${status}`,
          link: expect.stringContaining(`portal/${project.id}`),
        },
      ]),
    );
  },
);

test('a contractor is notified of the decision only, and not of their own proposal', async () => {
  const device = await startDevice('contractor');

  await pullProposal(device, 'pending');
  await pullProposal(device, 'approved');

  await waitFor(() =>
    expect(device.services.notifications.listShown()).toMatchObject([
      { id: `${proposal.id}:approved` },
    ]),
  );
});
