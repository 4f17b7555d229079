import { fireEvent, screen } from '@testing-library/react-native';

import {
  openRoute,
  pressButton,
  renderApp,
  restartApp,
  TestServerTimeout,
  unlockApp,
} from '../../../dev/testing';
import {
  buildTopUp,
  TEST_DEBIT_CARDS,
} from '../../../dev/testServer/routes/account';

async function openCardForm() {
  const environment = await renderApp();
  await openRoute('DebitCard', { amountMinor: 5000, currency: 'EUR' });
  return environment;
}

async function payWithCard(cardNumber: string) {
  fireEvent.changeText(await screen.findByLabelText('Card number'), cardNumber);
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '1239');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  fireEvent.press(screen.getByRole('button', { name: 'Pay €50.00' }));
}

function dropReply(): never {
  throw new TestServerTimeout();
}

describe('a debit card top-up', () => {
  it('confirms a successful charge', async () => {
    await openCardForm();

    await payWithCard(TEST_DEBIT_CARDS.succeeding);

    expect(await screen.findByText('Added to your account')).toBeOnTheScreen();
  });

  it('sends nothing while the number is incomplete', async () => {
    const { server } = await openCardForm();

    await payWithCard('4242');

    expect(
      screen.getByText('Enter the long number on your card.')
    ).toBeOnTheScreen();
    expect(server.getRequests('post', '/top-ups')).toEqual([]);
  });

  it("shows the server's refusal of the number beside the field", async () => {
    await openCardForm();

    await payWithCard('4242424242424241');
    await screen.findByRole('alert');

    expect(screen.getByLabelText('Card number')).toHaveProp(
      'accessibilityHint',
      'This card number is not valid. Check each digit.'
    );
  });

  it('uses a new idempotency key after a decline', async () => {
    await openCardForm();
    await payWithCard(TEST_DEBIT_CARDS.declined);

    fireEvent.press(
      await screen.findByRole('button', { name: 'Try another card' })
    );
    await payWithCard(TEST_DEBIT_CARDS.succeeding);

    expect(await screen.findByText('Added to your account')).toBeOnTheScreen();
  });

  it('polls a pending charge until it completes', async () => {
    const { server } = await openCardForm();
    await payWithCard(TEST_DEBIT_CARDS.pending);
    await screen.findByText('Waiting for your bank');

    server.on('get', '/top-ups/{idempotencyKey}', () => buildTopUp());

    expect(await screen.findByText('Added to your account')).toBeOnTheScreen();
  });

  it('shows the true result after a dropped reply and a restart, without sending again', async () => {
    const environment = await openCardForm();
    const { server } = environment;
    server.on('post', '/top-ups', dropReply);
    server.on('get', '/top-ups/{idempotencyKey}', dropReply);
    await payWithCard(TEST_DEBIT_CARDS.succeeding);
    await screen.findByText('Checking your top-up');
    server.on('get', '/top-ups/{idempotencyKey}', () => buildTopUp());

    await restartApp(environment);
    await unlockApp();

    expect(await screen.findByText('Added to your account')).toBeOnTheScreen();
    expect(server.getRequests('post', '/top-ups')).toHaveLength(1);
  });

  it('starts no other top-up while one has no result', async () => {
    const { server } = await openCardForm();
    server.on('post', '/top-ups', dropReply);
    server.on('get', '/top-ups/{idempotencyKey}', dropReply);
    await payWithCard(TEST_DEBIT_CARDS.succeeding);
    await pressButton('Done');

    await openRoute('TopUp');
    await screen.findByText(
      'Check what happened to your €50.00 top-up before you add more.'
    );
    await pressButton('5');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('does not show an acknowledged result again after a restart', async () => {
    const environment = await openCardForm();
    await payWithCard(TEST_DEBIT_CARDS.succeeding);
    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

    await restartApp(environment);
    await unlockApp();

    expect(await screen.findByText('Balance')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  it('keeps the idempotency key when the first request has not arrived', async () => {
    const { server } = await openCardForm();
    server.on('post', '/top-ups', dropReply);
    await payWithCard(TEST_DEBIT_CARDS.succeeding);

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    await payWithCard(TEST_DEBIT_CARDS.succeeding);
    await screen.findByRole('button', { name: 'Try again' });

    const [firstRequest, secondRequest] = server.getRequests(
      'post',
      '/top-ups'
    );
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });
});
