import type { Device } from './device';

/** Opens the checklist of `projectId` and its menu. */
export async function openProjectMenu(device: Device, projectId: string): Promise<void> {
  await device.page.getByRole('tab', { name: 'Rooms' }).waitFor();
  await device.tapNotification(`newel://projects/${projectId}/checklist`);
  await device.page.getByRole('button', { name: 'More actions' }).click();
}

/** Picks `lines` as the file to import, from the open project menu. */
export async function pickCsvFile(device: Device, lines: string[]): Promise<void> {
  await device.pickFile(() => device.page.getByRole('button', { name: /^Import CSV/ }).click(), {
    name: 'Shopping list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
