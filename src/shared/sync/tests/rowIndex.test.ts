import { buildRow } from '../../../../dev/testing/rows';
import { RowIndex } from '../local/rowIndex';

const DELETED_AT = '2027-01-01T00:00:00Z';
const project = buildRow('project', { id: 'kitchen' });
const sink = buildRow('item', { projectId: 'kitchen' });
const tile = buildRow('item', { projectId: 'bath' });

function createIndex(): RowIndex {
  const index = new RowIndex();
  index.setRow(project.id, { entity: 'project', row: project });
  [sink, tile].forEach(row => index.setRow(row.id, { entity: 'item', row }));
  return index;
}

function deleteProject(index: RowIndex): void {
  index.setRow(project.id, { entity: 'project', row: { ...project, deletedAt: DELETED_AT } });
}

describe('RowIndex', () => {
  it('keeps a list’s identity when a row outside it changes', () => {
    const index = createIndex();
    const kitchenItems = index.listRowsBy('item', 'projectId', 'kitchen');

    index.setRow(tile.id, { entity: 'item', row: { ...tile, name: 'Grout' } });

    expect(index.listRowsBy('item', 'projectId', 'kitchen')).toBe(kitchenItems);
  });

  it('moves a row between lists when its indexed field changes', () => {
    const index = createIndex();
    index.listRowsBy('item', 'projectId', 'bath');

    index.setRow(tile.id, { entity: 'item', row: { ...tile, projectId: 'kitchen' } });

    expect(index.listRowsBy('item', 'projectId', 'bath')).toEqual([]);
    expect(index.listRowsBy('item', 'projectId', 'kitchen')).toHaveLength(2);
  });

  it('hides the rows of a deleted project', () => {
    const index = createIndex();

    deleteProject(index);

    expect(index.listRows('item')).toEqual([tile]);
  });

  it('shows the rows of a restored project again', () => {
    const index = createIndex();
    deleteProject(index);

    index.setRow(project.id, { entity: 'project', row: project });

    expect(index.getRow('item', sink.id)).toBe(sink);
  });

  it('keeps the Records entries of a deleted project', () => {
    const index = createIndex();
    const record = buildRow('recordEntry', { projectId: 'kitchen' });
    index.setRow(record.id, { entity: 'recordEntry', row: record });

    deleteProject(index);

    expect(index.listRows('recordEntry')).toEqual([record]);
  });
});
