import { deleteRow, updateRow, type Change } from '@/shared/domain/changes';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildLaborEntryDeletion, buildPaymentSettlement } from '../application/buildLaborChanges';
import { listUpcomingPayments, type ScheduledPayment } from '../domain/laborPayments';
import { buildExpense, buildProject, computeCostsAfter, PROJECT_ID, TODAY } from './fixtures';

const phase = buildRow('phase', { projectId: PROJECT_ID, durationDays: 5 });
const entry = buildRow('laborEntry', { projectId: PROJECT_ID, estimate: 3_000_000 });
const payment = buildRow('laborPayment', {
  projectId: PROJECT_ID,
  laborEntryId: entry.id,
  amount: 1_000_000,
  duePhaseId: phase.id,
});
const ROWS = {
  project: [buildProject(0, { startDate: '2026-10-01' })],
  phase: [phase],
  laborEntry: [entry],
  laborPayment: [payment],
};

function listPaymentsAfter(...changes: Change[]): ScheduledPayment[] {
  return listUpcomingPayments(createHomeReader(ROWS, changes));
}

function buildSettlementChanges(): Change[] {
  return buildPaymentSettlement(createHomeReader(ROWS), listPaymentsAfter()[0]!, 'Deposit', TODAY);
}

describe('listUpcomingPayments', () => {
  it('dates a payment at the end of its phase', () => {
    expect(listPaymentsAfter()[0]?.dueDate).toBe('2026-10-05');
  });

  it('moves a payment with the schedule', () => {
    const [scheduled] = listPaymentsAfter(updateRow('phase', phase.id, { durationDays: 10 }));

    expect(scheduled?.dueDate).toBe('2026-10-10');
  });

  it('keeps a payment whose phase was deleted, without a date', () => {
    expect(listPaymentsAfter(deleteRow('phase', phase.id))[0]?.dueDate).toBeNull();
  });

  it('omits a payment once it is marked paid', () => {
    expect(listPaymentsAfter(...buildSettlementChanges())).toEqual([]);
  });

  it.each([
    [2000, 1_000_000],
    [2400, 600_000],
  ])('after $%d paid outside the schedule, leaves %d milliunits due', (amount, expected) => {
    const expense = buildExpense(amount, { kind: 'labor', laborEntryId: entry.id });

    const [scheduled] = listUpcomingPayments(createHomeReader({ ...ROWS, expense: [expense] }));

    expect(scheduled?.remaining).toBe(expected);
  });

  it.each([
    ['completed', 1],
    ['archived', 0],
  ] as const)('for a project that is %s, lists %d', (status, expectedCount) => {
    expect(listPaymentsAfter(updateRow('project', PROJECT_ID, { status }))).toHaveLength(
      expectedCount,
    );
  });

  it('makes nothing due again after a refund on an entry that was paid in one sum', () => {
    const reader = createHomeReader({
      ...ROWS,
      laborEntry: [{ ...entry, estimate: 800_000 }],
      expense: [1000, -200].map(amount => buildExpense(amount, { laborEntryId: entry.id })),
    });

    expect(listUpcomingPayments(reader)).toEqual([]);
  });

  it('omits the payments of an entry that was paid in one sum', () => {
    const expense = buildExpense(3000, { kind: 'labor', laborEntryId: entry.id });

    expect(listUpcomingPayments(createHomeReader({ ...ROWS, expense: [expense] }))).toEqual([]);
  });
});

describe('buildLaborEntryDeletion', () => {
  it('keeps what was paid and drops what was not', () => {
    const costs = computeCostsAfter(ROWS, buildSettlementChanges, reader =>
      buildLaborEntryDeletion(reader, entry),
    );

    expect(costs).toMatchObject({ spent: 1_000_000, stillToPay: 0 });
  });
});
