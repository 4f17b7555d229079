import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider, type ProviderProps } from 'react-redux';

import {
  enterCode,
  openRoute,
  pressButton,
  renderApp,
  type TestServer,
  TestServerError,
  TestServerTimeout,
} from '../../../dev/testing';
import {
  buildAccount,
  buildHome,
} from '../../../dev/testServer/routes/account';
import {
  buildCard,
  buildPhysicalCard,
  serveCards,
  TEST_PHYSICAL_LAST4,
} from '../../../dev/testServer/routes/cards';
import { navigationRef } from '../../navigation/navigationRef';

describe('ordering a physical card', () => {
  async function openReview(routes?: (server: TestServer) => void) {
    const environment = await renderApp({ routes });
    await openRoute('OrderCardReview', {
      address: {
        line1: '12 rue Oberkampf',
        postalCode: '75011',
        city: 'Paris',
      },
    });
    return environment;
  }

  async function confirmOrder() {
    await pressButton('Order for €10');
    await enterCode();
  }

  it('blocks the order when the balance is below the fee', async () => {
    await openReview((server) =>
      server.on('get', '/home', () =>
        buildHome({ account: buildAccount({ balanceMinor: 500 }) })
      )
    );

    expect(
      await screen.findByText('Add €5.00 to order this card.')
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Order for €10' })
    ).toBeDisabled();
  });

  it('shows the order as placed when only its reply was lost', async () => {
    await openReview((server) =>
      server.on('post', '/cards/physical', () => {
        serveCards(server, [buildCard(), buildPhysicalCard('ordered')]);
        throw new TestServerTimeout();
      })
    );

    await confirmOrder();

    expect(await screen.findByText('Your card is ordered')).toBeOnTheScreen();
  });

  it('uses the same idempotency key for a second try', async () => {
    const { server } = await openReview((testServer) =>
      testServer.on('post', '/cards/physical', () => {
        throw new TestServerTimeout();
      })
    );
    await confirmOrder();
    await screen.findByText(/never be charged twice/);

    await confirmOrder();
    await screen.findByText(/never be charged twice/);

    const [first, second] = server.getRequests('post', '/cards/physical');
    expect(second?.body).toEqual(first?.body);
  });

  it('names the address field that the server refuses', async () => {
    await openReview((server) =>
      server.on('post', '/cards/physical', () => {
        throw new TestServerError(400, 'invalid_address', { field: 'city' });
      })
    );

    await confirmOrder();

    expect(
      await screen.findByText(/Check this part of the address: .*city/i)
    ).toBeOnTheScreen();
  });
});

describe('activating a physical card', () => {
  async function enterDigits(digits: string) {
    const card = buildPhysicalCard('inactive');
    const environment = await renderApp({
      routes: (server) => serveCards(server, [buildCard(), card]),
    });
    await openRoute('ActivateCard', { cardId: card.id });
    fireEvent.changeText(await screen.findByLabelText('Last 4 digits'), digits);
    await pressButton('Continue');
    return environment;
  }

  async function confirmPin() {
    await enterCode('72947294');
    await screen.findByText('Enter your code');
    await enterCode();
  }

  it('sends the last digits of a pasted full number with the PIN', async () => {
    const { server } = await enterDigits('9012 3456 7890 7730');

    await confirmPin();

    await screen.findByText('Your card is active');
    expect(
      server.getRequests('post', '/cards/{id}/activation')[0]?.body
    ).toEqual({
      last4: '7730',
      pin: '7294',
    });
  });

  it('keeps the PIN out of the Redux state and the storage', async () => {
    const { storage, credentialStore } = await enterDigits(TEST_PHYSICAL_LAST4);

    await confirmPin();

    await screen.findByText('Your card is active');
    const { store } = screen.UNSAFE_getByType(Provider).props as ProviderProps;
    expect(
      JSON.stringify([
        store.getState(),
        [...storage.items],
        [...credentialStore.items],
      ])
    ).not.toMatch(/"7294\\?"/);
  });

  it('announces that the PIN must be repeated', async () => {
    await enterDigits(TEST_PHYSICAL_LAST4);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await enterCode('7294');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter the PIN again'
    );
  });

  it('goes back from the PIN to the digits', async () => {
    await enterDigits(TEST_PHYSICAL_LAST4);

    await act(async () => navigationRef.goBack());

    expect(screen.getByLabelText('Last 4 digits')).toHaveDisplayValue('7730');
  });

  it('starts again when the repeated PIN differs', async () => {
    await enterDigits(TEST_PHYSICAL_LAST4);

    await enterCode('72947295');

    expect(
      await screen.findByText('The PINs didn’t match. Start again.')
    ).toBeOnTheScreen();
  });

  it('shows the remaining tries after wrong digits', async () => {
    await enterDigits('1111');

    await confirmPin();

    expect(
      await screen.findByText(
        'These digits don’t match your card. 4 tries left.'
      )
    ).toBeOnTheScreen();
  });
});
