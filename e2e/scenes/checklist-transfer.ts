import { openProjectMenu, pickCsvFile } from '../support/checklistImport';
import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'preview',
    isMain: true,
    async open({ page, device, user }) {
      await openProjectMenu(device, user.getId('project.kitchen'));
      await pickCsvFile(device, [
        'Item,Qty,Unit,Phase,Room,Cost,Aisle',
        'Oak flooring,7,boxes,Flooring,Kitchen,"$1,120.00",12',
        'Grout,a few,bags,Flooring,Kitchen,$38.00,9',
        'Pantry shelves,5,each,Cabinets,Pantry,$145.50,4',
        'Coat hooks,6,each,Finishing,Mudroom,$42.00,7',
      ]);
      await page.getByRole('button', { name: 'Import 2 items' }).waitFor();
    },
  },
  {
    name: 'refused',
    async open({ page, device, user }) {
      await openProjectMenu(device, user.getId('project.kitchen'));
      await pickCsvFile(device, ['Grout,2', 'Coat hooks,6']);
      await page.getByText('We couldn’t find the item names').waitFor();
    },
  },
];
