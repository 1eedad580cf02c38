import { getProjectTemplate, PROJECT_TEMPLATES } from '@/features/templates';
import { addDays } from '@/shared/domain/calendarDate';

import { computeStartFeasibility } from '../domain/startFeasibility';

const TODAY = '2026-10-01';

it('sets the earliest kitchen start by the window, which is ordered 41 days ahead', () => {
  const feasibility = computeStartFeasibility(getProjectTemplate('kitchen'), 1, TODAY, TODAY);

  expect(feasibility.earliestStart).toBe('2026-11-11');
});

describe.each(PROJECT_TEMPLATES)('the $key template', template => {
  const { earliestStart } = computeStartFeasibility(template, 1, TODAY, TODAY);

  it('has no late item on the earliest start', () => {
    expect(computeStartFeasibility(template, 1, earliestStart, TODAY).lateItemCount).toBe(0);
  });

  it('has a late item one day before the earliest start', () => {
    const feasibility = computeStartFeasibility(template, 1, addDays(earliestStart, -1), TODAY);

    expect(feasibility.lateItemCount).toBeGreaterThan(0);
  });
});
