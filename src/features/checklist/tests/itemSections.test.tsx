import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { ItemDetailsSection } from '../components/detail/ItemDetailsSection';
import { ItemHeading } from '../components/detail/ItemHeading';
import { ItemOrderSection } from '../components/detail/ItemOrderSection';
import { ItemProductSection } from '../components/detail/ItemProductSection';
import { ItemStatusStepper } from '../components/detail/ItemStatusStepper';
import { ItemTip } from '../components/detail/ItemTip';
import { CABINETS, PROJECT, renderWithItems } from './renderWithItems';

const itemId = CABINETS.id;

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('ItemHeading', () => {
  it.each([
    [1, 'boxes', '1 box'],
    [7, 'box', '7 boxes'],
    [3, 'each', '3 pieces'],
    [11.15, 'm²', '11.15 m²'],
    [0, 'gal', 'Not measured yet'],
  ])('formats %d %s as "%s"', async (quantity, unit, expected) => {
    await renderWithItems(<ItemHeading itemId={itemId} />, [{ ...CABINETS, quantity, unit }]);

    expect(screen.getByText(`Cabinetry · ${expected}`)).toBeOnTheScreen();
  });

  it.each(['each', 'set'])('leaves out a quantity of 1 with the unit "%s"', async unit => {
    await renderWithItems(<ItemHeading itemId={itemId} />, [{ ...CABINETS, quantity: 1, unit }]);

    expect(screen.getByText('Cabinetry')).toBeOnTheScreen();
  });
});

describe('ItemStatusStepper', () => {
  it('selects the pressed status', async () => {
    await renderWithItems(<ItemStatusStepper itemId={itemId} />, [CABINETS]);

    fireEvent.press(screen.getByRole('radio', { name: 'Shipped' }));

    await screen.findByText('Cabinets marked as shipped');
    expect(screen.getByRole('radio', { name: 'Shipped' })).toBeChecked();
  });

  it('is disabled in a read-only project', async () => {
    await renderWithItems(<ItemStatusStepper itemId={itemId} />, [CABINETS], {
      capabilities: { readOnlyProjectIds: [PROJECT.id] },
    });

    expect(screen.getByRole('radio', { name: 'Shipped' })).toBeDisabled();
  });
});

describe('ItemTip', () => {
  it('shows the tip of the template item', async () => {
    const item = { ...CABINETS, templateItemId: 'kitchen.base-cabinets' };

    await renderWithItems(<ItemTip itemId={itemId} />, [item]);

    expect(screen.getByText(/settle the layout before framing/)).toBeOnTheScreen();
  });
});

describe('ItemOrderSection', () => {
  const section = <ItemOrderSection itemId={itemId} />;

  async function saveLeadTime(text: string): Promise<void> {
    await renderWithItems(section, [CABINETS]);
    pressButton('Order by: Sep 3 · 56 days + 3 spare');
    fireEvent.changeText(screen.getByPlaceholderText('56'), text);
    pressButton('Save');
  }

  it('moves the order-by date with a lead time override', async () => {
    await saveLeadTime('14');

    expect(await screen.findByText('Oct 15 · 14 days + 3 spare')).toBeOnTheScreen();
  });

  it('refuses a lead time above 365 days', async () => {
    await saveLeadTime('366');

    expect(await screen.findByText('Enter 365 days or fewer.')).toBeOnTheScreen();
  });

  it('opens the tracking page of the carrier', async () => {
    const { device } = await renderWithItems(section, [
      { ...CABINETS, status: 'shipped', carrier: 'UPS', trackingNumber: '1Z999' },
    ]);

    fireEvent.press(screen.getByRole('link', { name: 'Track with UPS' }));

    expect(device.services.links.openedUrls).toEqual(['https://www.ups.com/track?tracknum=1Z999']);
  });
});

describe('ItemDetailsSection', () => {
  const section = <ItemDetailsSection itemId={itemId} />;

  it('marks a typed quantity as manual', async () => {
    const { device } = await renderWithItems(section, [{ ...CABINETS, unit: 'each' }]);
    pressButton(/^Quantity/);
    fireEvent.changeText(screen.getByDisplayValue('1'), '14');

    pressButton('Save');

    await screen.findByText('14 pieces');
    expect(device.reader.getRow('item', itemId)?.isQuantityManual).toBe(true);
  });

  it('refuses an empty quantity', async () => {
    await renderWithItems(section, [CABINETS]);
    pressButton(/^Quantity/);
    fireEvent.changeText(screen.getByDisplayValue('1'), '');

    pressButton('Save');

    expect(await screen.findByText('Enter a number above 0, up to 1,000,000.')).toBeOnTheScreen();
  });
});

describe('ItemProductSection', () => {
  const section = <ItemProductSection itemId={itemId} />;

  it('offers no paint color for an appliance', async () => {
    await renderWithItems(section, [{ ...CABINETS, category: 'other', isAppliance: true }]);

    expect(screen.queryByText('Paint color')).toBeNull();
  });

  it('offers no appliance switch for a building material', async () => {
    await renderWithItems(section, [{ ...CABINETS, category: 'tile' }]);

    expect(screen.queryByText('Appliance')).toBeNull();
  });

  it('counts a warranty duration from the order date', async () => {
    await renderWithItems(section, [{ ...CABINETS, status: 'ordered', orderDate: '2026-09-03' }]);
    pressButton('Warranty: Add');

    pressButton('5 years');

    expect(await screen.findByText('Until Sep 3, 2031')).toBeOnTheScreen();
  });

  it('saves a paint color with its sheen and swatch', async () => {
    const { device } = await renderWithItems(section, [CABINETS]);
    pressButton('Paint color: Add');
    fireEvent.changeText(screen.getByLabelText('Color name'), 'Harbor');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Satin' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Navy' }));

    pressButton('Save');

    await waitForElementToBeRemoved(() => screen.queryByLabelText('Color name'));
    expect(device.reader.getRow('item', itemId)).toMatchObject({
      paintColor: 'Harbor',
      paintSheen: 'Satin',
      paintSwatch: '#34495E',
    });
  });
});
