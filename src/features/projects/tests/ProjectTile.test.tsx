import { screen } from '@testing-library/react-native';

import type { Item } from '@/shared/domain/entities';

import { createFakeServices } from '../../../../dev/fakeServices';
import { buildRow, renderWithHome } from '../../../../dev/testing';
import type { RenderOptions } from '../../../../dev/testing/render';
import { ProjectTile } from '../components/ProjectTile';

const PROJECT = buildRow('project', { status: 'active', startDate: '2026-10-01' });
const projectId = PROJECT.id;
const DEMOLITION = buildRow('phase', { projectId, order: 0, status: 'in_progress' });
const CABINETS = buildRow('phase', { projectId, order: 1, name: 'Cabinets' });

async function renderTile(items: Item[] = [], options: RenderOptions = {}): Promise<void> {
  const services = createFakeServices();
  services.clock.setTime(new Date(2026, 9, 3, 12).getTime());
  const rows = { project: [PROJECT], phase: [DEMOLITION, CABINETS], item: items };
  await renderWithHome(<ProjectTile project={PROJECT} />, { services, rows, ...options });
}

it('shows the day count and the finish date', async () => {
  await renderTile();

  expect(screen.getByText('Day 3 of 10 · ends Oct 10')).toBeOnTheScreen();
});

it('is on track without delays', async () => {
  await renderTile();

  expect(screen.getByText('On track')).toBeOnTheScreen();
});

it('makes no claim about the finish to a contractor', async () => {
  await renderTile([], { role: 'contractor' });

  expect(screen.getByText('In progress')).toBeOnTheScreen();
});

it('is at risk when a delivery moves the finish date', async () => {
  await renderTile([
    buildRow('item', {
      projectId,
      phaseId: CABINETS.id,
      status: 'shipped',
      deliveryEstimate: '2026-10-09',
    }),
  ]);

  expect(screen.getByText('At risk')).toBeOnTheScreen();
});
