import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing';
import { AmountEntry } from './AmountEntry';

async function pressKeys(...names: string[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
}

describe('AmountEntry', () => {
  it('reports the typed amount in minor units', async () => {
    const onChange = jest.fn();
    await renderWithServices(
      <AmountEntry currency="EUR" onChange={onChange} />
    );

    await pressKeys('1', '2', 'Decimal separator', '5');

    expect(onChange).toHaveBeenLastCalledWith(1250);
  });

  it('deletes the last digit of a prefilled amount', async () => {
    await renderWithServices(
      <AmountEntry currency="GBP" initialText="12345" onChange={jest.fn()} />
    );

    await pressKeys('Delete');

    expect(screen.getByText('£1,234.00')).toBeOnTheScreen();
  });

  it('plays a haptic for a key', async () => {
    const { device } = await renderWithServices(
      <AmountEntry currency="EUR" onChange={jest.fn()} />
    );

    await pressKeys('7');

    expect(device.records.hapticEffects).toEqual(['keyPress']);
  });
});
