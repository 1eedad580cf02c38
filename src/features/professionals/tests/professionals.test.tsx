import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRow, renderWithHome, type TestDevice } from '../../../../dev/testing';
import { ProfessionalsScreen } from '../screens/ProfessionalsScreen';

const project = buildRow('project');

async function submitProfessional(name: string, phone: string): Promise<TestDevice> {
  const { device } = await renderWithHome(
    <ProfessionalsScreen route={{ params: { projectId: project.id } }} />,
    { rows: { project: [project] } },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Add a professional' }));
  fireEvent.changeText(screen.getByLabelText('Name or company'), name);
  fireEvent.changeText(screen.getByLabelText('Phone'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return device;
}

describe('ProfessionalsScreen', () => {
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
});
