import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Item } from '@/shared/domain/entities';

import { createFakeServices } from '../../../../dev/fakeServices';
import { buildRow, renderWithHome } from '../../../../dev/testing';
import type { RenderedApp, RenderOptions } from '../../../../dev/testing/render';

export const PROJECT = buildRow('project', { startDate: '2026-11-01' });

export const PHASE = buildRow('phase', { projectId: PROJECT.id, name: 'Installation' });
const PARENT_IDS = { projectId: PROJECT.id, phaseId: PHASE.id };

export const CABINETS = buildRow('item', {
  ...PARENT_IDS,
  name: 'Cabinets',
  category: 'cabinetry',
});
export const SINK = buildRow('item', { ...PARENT_IDS, name: 'Sink', category: 'fixture' });
export const PULLS = buildRow('item', { ...PARENT_IDS, name: 'Pulls' });

/** FlashList sets its state in the animation frame after it mounts. */
export function waitForListLayout(): Promise<void> {
  return act(() => new Promise<void>(resolve => requestAnimationFrame(() => resolve())));
}

/** Renders on 1 October 2026, with `PROJECT`, whose only phase starts on 1 November. */
export async function renderWithItems(
  element: ReactNode,
  items: Item[],
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const services = createFakeServices();
  services.clock.setTime(new Date(2026, 9, 1, 12).getTime());
  const rows = { project: [PROJECT], phase: [PHASE], item: items };
  const app = await renderWithHome(element, { services, rows, ...options });
  await waitForListLayout();
  return app;
}
