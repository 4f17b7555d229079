import { act, screen } from '@testing-library/react-native';

import { buildBeneficiary } from '../../../dev/testServer/routes/transfers';
import { openRoute, renderApp, TestServerError } from '../../../dev/testing';
import { pressButton, typeText } from '../../../dev/testing/userActions';

async function openQuote() {
  const environment = await renderApp();
  await openRoute('WorldQuote', {
    beneficiary: buildBeneficiary({ country: 'US', transferType: 'world' }),
  });
  return environment;
}

async function typeQuotedAmount(text: string) {
  await typeText('You send', text);
  await screen.findByText('$105.84');
}

it.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12,5', 1250],
  ['12', 1200],
])(
  'quotes the pasted amount %s as %d minor units',
  async (text, expectedMinor) => {
    const { server } = await openQuote();

    await typeQuotedAmount(text);

    expect(
      Number(server.getRequests('get', '/fx/quote')[0]?.query.amountMinor)
    ).toBe(expectedMinor);
  }
);

it.each(['1,234', '-5'])(
  'refuses the amount %s with a message',
  async (text) => {
    await openQuote();

    await typeText('You send', text);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  }
);

it('hides the quote as soon as the amount changes', async () => {
  await openQuote();
  await typeQuotedAmount('100');

  await typeText('You send', '200');

  expect(screen.queryByText('$105.84')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('drafts with the refreshed quote after the first has expired', async () => {
  const { device, server } = await openQuote();
  await typeQuotedAmount('100');
  await act(async () =>
    device.update({ clockOffsetMs: device.getState().clockOffsetMs + 61_000 })
  );

  await pressButton('Refresh quote');
  await screen.findByText(/Rate held for/);
  await pressButton('Continue');

  expect(
    server.getRequests('post', '/transfers/drafts')[0]?.body
  ).toMatchObject({ quoteId: 'quote-2' });
});

it('says when the rates are unavailable', async () => {
  const { server } = await openQuote();
  server.on('get', '/fx/quote', () => {
    throw new TestServerError(503, 'rates_unavailable');
  });

  await typeText('You send', '100');

  expect(
    await screen.findByText('Rates unavailable, try later')
  ).toBeOnTheScreen();
});

it('keeps the held rate after a return from the background', async () => {
  const { device, server } = await openQuote();
  await typeQuotedAmount('100');

  await act(async () => device.update({ appStatus: 'background' }));
  await act(async () => device.update({ appStatus: 'active' }));

  expect(server.getRequests('get', '/fx/quote')).toHaveLength(1);
});
