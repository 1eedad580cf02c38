import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/shared/i18n/createI18n';
import { FormattersProvider } from '@/shared/i18n/useFormatters';
import { ServicesProvider } from '@/shared/ports';

import { createFakeServices } from '../../../../dev/fakeServices';
import { MoneyField, NameSheet, NumberField } from '..';

function renderField(element, { currency = 'USD', services = createFakeServices() } = {}) {
  render(
    <ServicesProvider services={services}>
      <I18nextProvider i18n={createI18n({})}>
        <FormattersProvider currency={currency}>{element}</FormattersProvider>
      </I18nextProvider>
    </ServicesProvider>,
  );
}

function StatefulNumberField() {
  const [value, setValue] = useState(4);
  return <NumberField label="Length" value={value} onChange={setValue} />;
}

describe('NumberField', () => {
  it('ignores text that is not a number', () => {
    renderField(<StatefulNumberField />);
    fireEvent.changeText(screen.getByLabelText('Length'), '4x');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('4');
  });

  it('shows a stored value with the locale’s decimal comma', () => {
    const services = createFakeServices();
    services.locale.getLanguageTag = () => 'de-DE';
    renderField(<NumberField label="Length" value={3.5} onChange={jest.fn()} />, { services });
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('3,5');
  });

  it('keeps a trailing decimal comma while the user types', () => {
    renderField(<StatefulNumberField />);
    fireEvent.changeText(screen.getByLabelText('Length'), '4,');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('4,');
  });
});

describe('MoneyField', () => {
  it('reports milliunits', () => {
    const onChange = jest.fn();
    renderField(<MoneyField label="Price" value={null} onChange={onChange} />);
    fireEvent.changeText(screen.getByLabelText('Price'), '99,90');
    expect(onChange).toHaveBeenCalledWith(99_900);
  });

  it.each([
    ['USD', '8,200', 8_200_000],
    ['USD', '1,299.50', 1_299_500],
    ['JPY', '1,500,000', 1_500_000_000],
    ['KWD', '8,200', 8_200],
  ])('reads %s %s as %d milliunits', (currency, text, expected) => {
    const onChange = jest.fn();
    renderField(<MoneyField label="Price" value={null} onChange={onChange} />, { currency });
    fireEvent.changeText(screen.getByLabelText('Price'), text);
    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it('ignores decimals in a currency that has none', () => {
    const onChange = jest.fn();
    renderField(<MoneyField label="Price" value={null} onChange={onChange} />, { currency: 'JPY' });
    fireEvent.changeText(screen.getByLabelText('Price'), '1.5');
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('NameSheet', () => {
  it('shows an error for a blank name', async () => {
    renderField(<NameSheet title="Rename" onSave={jest.fn()} onClose={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('stays open when saving fails', async () => {
    const onClose = jest.fn();
    renderField(
      <NameSheet
        title="Rename"
        initialValue="Pantry"
        onSave={async () => false}
        onClose={onClose}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy());
    expect(onClose).not.toHaveBeenCalled();
  });

  it('asks before discarding typed text', async () => {
    const services = createFakeServices();
    renderField(<NameSheet title="Rename" onSave={jest.fn()} onClose={jest.fn()} />, { services });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Pantry');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await waitFor(() =>
      expect(services.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]),
    );
  });
});
