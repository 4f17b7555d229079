import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Provider, type ProviderProps } from 'react-redux';

import {
  enterCode,
  openRoute,
  pressButton,
  renderApp,
  TestServerError,
} from '../../../dev/testing';
import {
  buildCard,
  buildPhysicalCard,
  serveCards,
  TEST_CARD_DETAILS,
} from '../../../dev/testServer/routes/cards';
import type { Schema } from '../../api/types';

const SHOWN_NUMBER = '9012 3456 7890 4821';

async function openCards(cards: Schema<'Card'>[] = [buildCard()]) {
  const environment = await renderApp({
    routes: (server) => serveCards(server, cards),
  });
  await openRoute('Tabs', { screen: 'Cards' });
  await screen.findByRole('button', { name: /^Virtual card/ });
  return environment;
}

async function revealDetails() {
  await pressButton('Show details');
  await enterCode();
  await screen.findByText(SHOWN_NUMBER);
}

describe('card details', () => {
  afterEach(() => jest.useRealTimers());

  it('requests nothing before the code is entered', async () => {
    const { server } = await openCards();

    await pressButton(/^Virtual card/);

    await screen.findByText('Enter your code');
    expect(server.getRequests('post', '/cards/{id}/reveal')).toEqual([]);
  });

  it('copies the number without spaces', async () => {
    const { device } = await openCards();
    await revealDetails();

    await pressButton('Copy number');

    expect(device.getState().clipboardText).toBe('9012345678904821');
  });

  it('hides them after 30 seconds', async () => {
    await openCards();
    jest.useFakeTimers();
    await revealDetails();

    await act(() => jest.advanceTimersByTimeAsync(25_000));
    expect(screen.getByText(SHOWN_NUMBER)).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(5_000));
    expect(screen.queryByText(SHOWN_NUMBER)).toBeNull();
  });

  it('hides them on leaving the screen', async () => {
    await openCards();
    await revealDetails();

    await openRoute('Tabs', { screen: 'Home' });

    expect(
      screen.queryByText(SHOWN_NUMBER, { includeHiddenElements: true })
    ).toBeNull();
  });

  it('hides them when the app goes to the background', async () => {
    const { device } = await openCards();
    await revealDetails();

    act(() => device.update({ appStatus: 'background' }));

    expect(
      screen.queryByText(SHOWN_NUMBER, { includeHiddenElements: true })
    ).toBeNull();
  });

  it('keeps them out of the Redux state and the storage', async () => {
    const { storage, credentialStore } = await openCards();

    await revealDetails();

    const { store } = screen.UNSAFE_getByType(Provider).props as ProviderProps;
    const keptText = JSON.stringify([
      store.getState(),
      [...storage.items],
      [...credentialStore.items],
    ]);
    expect(keptText).toContain('"last4":"4821"');
    expect(keptText).not.toContain(TEST_CARD_DETAILS.number);
    expect(keptText).not.toContain(`"${TEST_CARD_DETAILS.cvv}"`);
  });
});

describe('card controls', () => {
  it('shows the used part of the monthly limit', async () => {
    await openCards();

    expect(screen.getByText('€642.40 of €1,500')).toBeOnTheScreen();
  });

  it('freezes without asking for the code', async () => {
    await openCards();

    await pressButton('Freeze');

    expect(
      await screen.findByRole('button', { name: /^Virtual card.*Frozen/ })
    ).toBeOnTheScreen();
  });

  it('unfreezes after the code', async () => {
    await openCards([buildCard({ status: 'frozen' })]);

    await pressButton('Unfreeze');
    await enterCode();

    expect(
      await screen.findByRole('button', { name: /^Virtual card.*Active/ })
    ).toBeOnTheScreen();
  });

  it('turns a switch back when the server refuses', async () => {
    const { server } = await openCards();
    server.on('patch', '/cards/{id}', () => {
      throw new TestServerError(409, 'card_status_conflict');
    });

    fireEvent(
      screen.getByRole('switch', { name: 'Online payments' }),
      'valueChange',
      false
    );

    await screen.findByText(/This card has changed/);
    expect(
      screen.getByRole('switch', { name: 'Online payments' })
    ).toBeChecked();
  });

  it('asks for the code to turn a switch on', async () => {
    const { server } = await openCards([buildCard({ atmEnabled: false })]);

    fireEvent(
      screen.getByRole('switch', { name: 'ATM withdrawals' }),
      'valueChange',
      true
    );
    await enterCode();

    await screen.findByText('ATM withdrawals are on');
    expect(server.getRequests('patch', '/cards/{id}')[0]?.body).toEqual({
      atmEnabled: true,
    });
  });

  it('lowers the limit without asking for the code', async () => {
    await openCards();
    await pressButton('Limits');

    await enterCode('900');
    await pressButton('Set limit');

    expect(await screen.findByText('€642.40 of €900')).toBeOnTheScreen();
  });

  it('states the range for a limit above the maximum', async () => {
    await openCards();
    await pressButton('Limits');

    await enterCode('15001');
    await pressButton('Set limit');

    expect(
      await screen.findByText('Choose a limit from €1 to €15,000.')
    ).toBeOnTheScreen();
  });

  it('shows the new card after a replacement', async () => {
    await openCards();

    await pressButton(/Replace card/);
    await pressButton('Get a new card');
    await enterCode();

    expect(
      await screen.findByRole('button', { name: /ending in 5566/ })
    ).toBeOnTheScreen();
  });

  it('offers a new order after the physical card is reported lost', async () => {
    await openCards([buildCard(), buildPhysicalCard('active')]);
    await pressButton(/^Physical card/);

    await pressButton(/Report lost/);
    await pressButton('Block card');

    expect(
      await screen.findByRole('button', { name: /Order physical card/ })
    ).toBeOnTheScreen();
  });

  it('disables the actions while offline', async () => {
    const { device } = await openCards();

    act(() => device.update({ isOnline: false }));

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Freeze' })).toBeDisabled()
    );
  });
});
