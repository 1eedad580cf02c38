import { screen } from '@testing-library/react-native';

import { buildRow, renderWithHome } from '../../../../dev/testing';
import { CompletionBanner } from '../components/completion/CompletionBanner';
import { PurchaseRow } from '../components/list/PurchaseRow';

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
