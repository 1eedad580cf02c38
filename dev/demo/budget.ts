import { createItemDraft, createBlankDraft } from '@/features/budget/domain/expenseDraft';
import { addDays } from '@/shared/domain/calendarDate';
import { createRow, updateRow, type Change } from '@/shared/domain/changes';
import { toMilliunits } from '@/shared/domain/money';

import type { DemoContext } from './context';

export const after = ['planning'];

/** Days are offsets from today, and amounts are in the currency's main unit. */
interface DemoPayment {
  name: string;
  amount: number;
  dueDay?: number;
  duePhaseKey?: string;
  isPaid?: boolean;
}

interface DemoJob {
  name: string;
  projectKey: string;
  professionalKey: keyof typeof PROFESSIONALS;
  payments: DemoPayment[];
}

const PROFESSIONALS = {
  builder: { name: 'Millbrook Builders', trade: 'General contractor', phone: '(555) 010-0142' },
  electrician: { name: 'Brightline Electric', trade: 'Electrician', phone: '(555) 010-0177' },
  plumber: { name: 'Harbor Plumbing', trade: 'Plumber', phone: '(555) 010-0119' },
  tiler: { name: 'Riverside Tile', trade: 'Tile setter', phone: '(555) 010-0163' },
};

const JOBS: DemoJob[] = [
  {
    name: 'Carpentry',
    projectKey: 'kitchen',
    professionalKey: 'builder',
    payments: [
      { name: 'Deposit', amount: 4000, dueDay: -14, isPaid: true },
      { name: 'Demolition', amount: 3200, dueDay: -3, isPaid: true },
      { name: 'Final payment', amount: 2800, duePhaseKey: 'punch-list' },
    ],
  },
  {
    name: 'Electrical',
    projectKey: 'kitchen',
    professionalKey: 'electrician',
    payments: [
      { name: 'Deposit', amount: 2400, dueDay: -1, isPaid: true },
      { name: 'After inspection', amount: 1200, duePhaseKey: 'rough-in' },
    ],
  },
  {
    name: 'Plumbing',
    projectKey: 'kitchen',
    professionalKey: 'plumber',
    payments: [
      { name: 'Rough-in', amount: 1600, dueDay: -2, isPaid: true },
      { name: 'Hookups', amount: 800, duePhaseKey: 'appliances' },
    ],
  },
  {
    name: 'Tiling',
    projectKey: 'bathroom',
    professionalKey: 'tiler',
    payments: [{ name: 'Final payment', amount: 3400, dueDay: -310, isPaid: true }],
  },
  {
    name: 'Plumbing',
    projectKey: 'bathroom',
    professionalKey: 'plumber',
    payments: [{ name: 'Final payment', amount: 2250, dueDay: -299, isPaid: true }],
  },
];

const CABINET_DEPOSIT = 7100;

function buildJob({ today, getId }: DemoContext, job: DemoJob): Change[] {
  const key = `${job.projectKey}.${job.name.toLowerCase()}`;
  const projectId = getId(`project.${job.projectKey}`);
  const laborEntryId = getId(`labor.${key}`);
  const professionalId = getId(`professional.${job.professionalKey}`);
  const estimate = toMilliunits(job.payments.reduce((sum, { amount }) => sum + amount, 0));

  const buildPayment = (payment: DemoPayment): Change[] => {
    const { name, dueDay = 0, duePhaseKey, isPaid } = payment;
    const laborPaymentId = getId(`payment.${key}.${name}`);
    const date = addDays(today, dueDay);
    const shared = { projectId, laborEntryId, amount: toMilliunits(payment.amount) };
    const due = duePhaseKey
      ? { duePhaseId: getId(`phase.${job.projectKey}.${duePhaseKey}`) }
      : { dueDate: date };
    const creation = createRow('laborPayment', laborPaymentId, { ...shared, ...due, name });
    const expense = createRow('expense', getId(`expense.${key}.${name}`), {
      ...shared,
      kind: 'labor',
      category: 'labor',
      description: `${job.name}: ${name}`,
      date,
      professionalId,
      laborPaymentId,
    });
    return isPaid ? [creation, expense] : [creation];
  };

  return [
    createRow('laborEntry', laborEntryId, { projectId, name: job.name, estimate, professionalId }),
    ...job.payments.flatMap(buildPayment),
  ];
}

function buildProfessionals({ getId }: DemoContext): Change[] {
  return Object.entries(PROFESSIONALS).map(([key, fields]) => {
    const jobs = JOBS.filter(job => job.professionalKey === key);
    const projectIds = jobs.map(job => getId(`project.${job.projectKey}`));
    return createRow('professional', getId(`professional.${key}`), { ...fields, projectIds });
  });
}

/** Pays every priced item in full, except for the cabinets, which have a deposit. */
function buildPurchases({ today, getId, reader }: DemoContext): Change[] {
  return reader.listRows('item').flatMap(item => {
    if (item.actualCost === null) return [];
    const amount = item.id === getId('item.cabinets') ? toMilliunits(CABINET_DEPOSIT) : null;
    const draft = createItemDraft(item, amount ?? item.actualCost, item.orderDate ?? today);
    return createRow('expense', getId(`expense.${item.id}`), draft);
  });
}

export function buildChanges(context: DemoContext): Change[] {
  const { today, getId } = context;
  const kitchenId = getId('project.kitchen');
  return [
    updateRow('project', kitchenId, { budgetTotal: toMilliunits(48_000) }),
    updateRow('project', getId('project.bathroom'), { budgetTotal: toMilliunits(12_000) }),
    ...buildProfessionals(context),
    ...JOBS.flatMap(job => buildJob(context, job)),
    ...buildPurchases(context),
    createRow('expense', getId('expense.permit'), {
      ...createBlankDraft(kitchenId, addDays(today, -21)),
      kind: 'other',
      description: 'Building permit',
      amount: toMilliunits(329),
    }),
  ];
}
