import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EntityRows } from '@/shared/domain/entities';

import { buildRow, renderWithHome, type TestDevice } from '../../../../dev/testing';
import { ProfessionalsScreen } from '../screens/ProfessionalsScreen';

const project = buildRow('project');

async function renderProfessionals(rows: EntityRows = {}): Promise<TestDevice> {
  const { device } = await renderWithHome(
    <ProfessionalsScreen route={{ params: { projectId: project.id } }} />,
    { rows: { project: [project], ...rows }, plan: 'free' },
  );
  return device;
}

async function submitProfessional(name: string, phone: string): Promise<TestDevice> {
  const device = await renderProfessionals();
  fireEvent.press(screen.getByRole('button', { name: 'Add a professional' }));
  fireEvent.changeText(screen.getByLabelText('Name or company'), name);
  fireEvent.changeText(screen.getByLabelText('Phone'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return device;
}

describe('ProfessionalsScreen on the free plan', () => {
  it('adds a professional to the project', async () => {
    const device = await submitProfessional(' Harbor Plumbing ', '');

    await waitFor(() =>
      expect(device.reader.listRows('professional')).toMatchObject([
        { name: 'Harbor Plumbing', phone: null, projectIds: [project.id] },
      ]),
    );
  });

  it('refuses a phone number without digits', async () => {
    await submitProfessional('Harbor Plumbing', 'ask');

    expect(await screen.findByText('Enter a phone number, or leave this empty.')).toBeTruthy();
  });

  it('assigns a professional from another project in one tap', async () => {
    const device = await renderProfessionals({ professional: [buildRow('professional')] });

    fireEvent.press(screen.getByRole('button', { name: 'Add Plumber to this project' }));

    await screen.findByText('Plumber added to this project');
    expect(device.reader.listRows('professional')[0]?.projectIds).toEqual([project.id]);
  });
});
