import { act, screen, waitFor } from '@testing-library/react-native';

import { createRow, deleteRow, updateRow, type Change } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import { toMilliunits } from '@/shared/domain/money';

import {
  createTestApi,
  renderHookWithHome,
  startTestDevice,
  TEST_HOME_ID,
  type TestDevice,
} from '../../../../dev/testing';
import { addSecondHome, SECOND_HOME_ID } from '../../../../dev/testing/secondHome';
import { createBlankDraft } from '../domain/expenseDraft';
import { useBudgetAlerts } from '../hooks/useBudgetAlerts';
import { buildExpense, buildProject, PROJECT_ID, TODAY } from './fixtures';

const ROWS = { project: [buildProject(10_000)], expense: [buildExpense(9900)] };

function buildExpenseCreation(amount: number, id = createId()): Change {
  const draft = createBlankDraft(PROJECT_ID, TODAY);
  return createRow('expense', id, { ...draft, amount: toMilliunits(amount) });
}

async function commitAndSync(device: TestDevice, ...changes: Change[]): Promise<void> {
  await act(async () => {
    await device.commit(changes);
    await device.engine.syncNow();
    await new Promise(resolve => setTimeout(resolve, 0));
  });
}

function countAlerts({ api, services }: TestDevice): { rows: number; notifications: number } {
  return {
    rows: api.readRows(TEST_HOME_ID).budgetAlert?.length ?? 0,
    notifications: services.notifications.listShown().length,
  };
}

async function startDevice(): Promise<TestDevice> {
  return (await renderHookWithHome(useBudgetAlerts, { rows: ROWS })).device;
}

describe('useBudgetAlerts', () => {
  it('raises one alert when spending passes the total', async () => {
    const device = await startDevice();

    await commitAndSync(device, buildExpenseCreation(200));

    expect(countAlerts(device)).toEqual({ rows: 1, notifications: 1 });
  });

  it('raises none when spending equals the total', async () => {
    const device = await startDevice();

    await commitAndSync(device, buildExpenseCreation(100));

    expect(countAlerts(device)).toEqual({ rows: 0, notifications: 0 });
  });

  it('raises a second alert past the contingency', async () => {
    const device = await startDevice();

    await commitAndSync(device, buildExpenseCreation(200));
    await commitAndSync(device, buildExpenseCreation(1000));

    expect(countAlerts(device)).toEqual({ rows: 2, notifications: 2 });
  });

  it('does not repeat after the expense is deleted and added again', async () => {
    const device = await startDevice();
    const expenseId = createId();

    await commitAndSync(device, buildExpenseCreation(200, expenseId));
    await commitAndSync(device, deleteRow('expense', expenseId));
    await commitAndSync(device, buildExpenseCreation(200));

    expect(countAlerts(device)).toEqual({ rows: 1, notifications: 1 });
  });

  it('does not repeat after a restart', async () => {
    const device = await startDevice();
    const expenseId = createId();
    await commitAndSync(device, buildExpenseCreation(200, expenseId));
    await commitAndSync(device, deleteRow('expense', expenseId));

    screen.unmount();
    await device.restart();
    await renderHookWithHome(useBudgetAlerts, { device });
    await commitAndSync(device, buildExpenseCreation(200));

    expect(countAlerts(device)).toEqual({ rows: 1, notifications: 1 });
  });

  it('raises one alert when two offline expenses pass the total only together', async () => {
    const api = createTestApi({ rows: ROWS });
    const otherDevice = await startTestDevice({ api });
    const { device } = await renderHookWithHome(useBudgetAlerts, { api });
    act(() => device.services.connectivity.setOnline(false));
    await commitAndSync(device, buildExpenseCreation(60));
    await commitAndSync(otherDevice, buildExpenseCreation(60));

    act(() => device.services.connectivity.setOnline(true));
    await commitAndSync(device);

    expect(countAlerts(device)).toEqual({ rows: 1, notifications: 1 });
  });

  it('alerts again for a raised total', async () => {
    const device = await startDevice();
    await commitAndSync(device, buildExpenseCreation(200));
    await commitAndSync(device, updateRow('project', PROJECT_ID, { budgetTotal: 10_500_000 }));

    await commitAndSync(device, buildExpenseCreation(500));

    expect(countAlerts(device)).toEqual({ rows: 2, notifications: 2 });
  });

  it('alerts of a home that is not the active one, in its currency and with its link', async () => {
    const api = createTestApi();
    addSecondHome(api, ROWS);
    const { device } = await renderHookWithHome(useBudgetAlerts, { api });

    await act(async () => {
      api.writeRows(SECOND_HOME_ID, { expense: [buildExpense(200)] });
      await device.engine.syncNow();
    });

    await waitFor(() =>
      expect(device.services.notifications.listShown()).toMatchObject([
        {
          body: 'You’ve spent €100 more than your €10,000 total.',
          link: `newel://projects/${PROJECT_ID}/budget?homeId=${SECOND_HOME_ID}`,
        },
      ]),
    );
  });
});
