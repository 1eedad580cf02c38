import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildRow, renderWithHome, type TestDevice } from '../../../../dev/testing';
import type { ExpenseEditorParams } from '../hooks/useExpenseSubject';
import { ExpenseEditorScreen } from '../screens/ExpenseEditorScreen';
import { buildExpense, buildItem, buildProject, PROJECT_ID } from './fixtures';

const item = buildItem({ actualCost: 1_000_000 });
const payment = buildExpense(400, { itemId: item.id });
const professional = buildRow('professional');
const entry = buildRow('laborEntry', { projectId: PROJECT_ID, professionalId: professional.id });
const ROWS = {
  project: [buildProject(5000)],
  item: [item],
  expense: [payment],
  professional: [professional],
  laborEntry: [entry],
};

async function openEditor(
  params: ExpenseEditorParams,
  plan: 'free' | 'paid' = 'paid',
): Promise<TestDevice> {
  const editor = <ExpenseEditorScreen route={{ params }} />;
  return (await renderWithHome(editor, { rows: ROWS, plan })).device;
}

async function saveAmount(amount: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), amount);
  await fireEventAsync.press(screen.getByRole('button', { name: /^Save/ }));
}

describe('ExpenseEditorScreen', () => {
  it('refuses an amount of zero', async () => {
    await openEditor({ projectId: PROJECT_ID });

    await saveAmount('0');

    expect(await screen.findByText('Enter an amount above zero.')).toBeTruthy();
  });

  it('starts a payment for an item at its remaining balance', async () => {
    await openEditor({ projectId: PROJECT_ID, itemId: item.id });

    expect(screen.getByLabelText('Amount').props.value).toBe('600');
  });

  it('refuses a refund of more than was paid', async () => {
    await openEditor({ refundedExpenseId: payment.id });

    await saveAmount('401');

    expect(await screen.findByText(/^You can refund up to \$400/)).toBeTruthy();
  });

  it('saves an edited amount', async () => {
    const device = await openEditor({ expenseId: payment.id });

    await saveAmount('450.25');

    await waitFor(() => expect(device.reader.getRow('expense', payment.id)?.amount).toBe(450_250));
  });

  it('adds the project to the professional who was paid', async () => {
    const device = await openEditor({ projectId: PROJECT_ID, laborEntryId: entry.id });

    await saveAmount('100');

    await waitFor(() =>
      expect(device.reader.listRows('professional')[0]?.projectIds).toEqual([PROJECT_ID]),
    );
  });

  it('is read-only after a lapse', async () => {
    await openEditor({ expenseId: payment.id }, 'free');

    expect(screen.queryByRole('button', { name: 'Save expense' })).toBeNull();
  });
});
