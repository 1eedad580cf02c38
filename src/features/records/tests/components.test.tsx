import { screen } from '@testing-library/react-native';

import { buildRow, renderWithHome } from '../../../../dev/testing';
import { CompletionBanner } from '../components/completion/CompletionBanner';
import { PurchaseRow } from '../components/list/PurchaseRow';
import { RoomSections } from '../components/list/RoomSections';
import { splitIntoSections } from '../domain/entries';

describe('CompletionBanner', () => {
  const project = buildRow('project', { id: 'project', status: 'active' });

  it('offers completion when every phase is done', async () => {
    const rows = { project: [project], phase: [buildRow('phase', { status: 'done' })] };

    await renderWithHome(<CompletionBanner projectId={project.id} />, { rows });

    expect(screen.getByText('Every phase is done')).toBeOnTheScreen();
  });

  it('is hidden for a project without phases', async () => {
    await renderWithHome(<CompletionBanner projectId={project.id} />, {
      rows: { project: [project] },
    });

    expect(screen.queryByText('Every phase is done')).toBeNull();
  });
});

describe('PurchaseRow', () => {
  const receipt = buildRow('fileDoc');
  const entry = buildRow('recordEntry', { kind: 'purchase', receiptFileId: receipt.id });

  it('says that the receipt is saved', async () => {
    await renderWithHome(<PurchaseRow entry={entry} />, { rows: { fileDoc: [receipt] } });

    expect(screen.getByText('receipt saved')).toBeOnTheScreen();
  });

  it('does not mention a receipt whose file was deleted', async () => {
    await renderWithHome(<PurchaseRow entry={entry} />);

    expect(screen.queryByText('receipt saved')).toBeNull();
  });
});

describe('RoomSections', () => {
  it('renders 12 products and a link to the rest', async () => {
    const entries = Array.from({ length: 30 }, () =>
      buildRow('recordEntry', { kind: 'purchase', name: 'Smoke alarm', isAppliance: true }),
    );

    await renderWithHome(
      <RoomSections roomId={null} sections={{ ...splitIntoSections(entries), purchases: [] }} />,
    );

    expect(screen.getAllByText('Smoke alarm')).toHaveLength(12);
    expect(screen.getByText('See all 30 warranties and appliances')).toBeOnTheScreen();
  });
});
