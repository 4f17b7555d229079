import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildCard,
  buildChallenge,
  serveChallenges,
} from '../dev/testServer/routes/cards';
import {
  buildBeneficiary,
  MEMBER_PAYEE,
} from '../dev/testServer/routes/transfers';
import {
  openRoute,
  pressButton,
  renderApp,
  restartApp,
  type TestEnvironment,
  typeText,
  unlockApp,
} from '../dev/testing';
import * as screenModule from './components/common/Screen';

// Each screen renders one `Screen`, so a call of this spy means that a whole screen has rendered.
const screenSpy = jest.spyOn(screenModule, 'Screen');

beforeEach(() => screenSpy.mockClear());

/** Resets the count. The spy must have seen the first render, or a count of 0 would prove nothing. */
function resetRenderCount() {
  expect(screenSpy).toHaveBeenCalled();
  screenSpy.mockClear();
}

/** Moves the clock forward and waits until the text that matches `pattern` has changed. */
async function advanceCountdown({ device }: TestEnvironment, pattern: RegExp) {
  const previousText = screen.getByText(pattern).props.children;
  const clockOffsetMs = device.getState().clockOffsetMs + 2000;
  await act(async () => device.update({ clockOffsetMs }));
  await waitFor(() =>
    expect(screen.getByText(pattern)).not.toHaveTextContent(previousText)
  );
}

describe('a keypad press', () => {
  it.each([
    ['TopUp', undefined],
    ['TransferAmount', { payee: MEMBER_PAYEE }],
    ['BudgetLimit', { scope: 'overall', currency: 'EUR', spentMinor: 0 }],
    ['CardLimit', { cardId: buildCard().id }],
    ['ChangeCardPin', { cardId: buildCard().id }],
  ] as const)('does not render the %s screen', async (routeName, params) => {
    await renderApp();
    await openRoute(routeName, params);
    // The first digit enables the screen's button.
    await pressButton('1');
    resetRenderCount();

    await pressButton('2');

    expect(screenSpy).toHaveBeenCalledTimes(0);
  });

  it('does not render the lock screen', async () => {
    await renderApp({ session: 'locked' });
    await pressButton('1');
    resetRenderCount();

    await pressButton('3');

    expect(screenSpy).toHaveBeenCalledTimes(0);
  });
});

describe('a countdown tick', () => {
  it('does not render the 3-D Secure screen', async () => {
    const environment = await renderApp({
      now: '2027-01-10T12:00:00Z',
      routes: (server) => serveChallenges(server, [buildChallenge()]),
    });
    await screen.findByText(/^Expires in/);
    await advanceCountdown(environment, /^Expires in/);
    resetRenderCount();

    await advanceCountdown(environment, /^Expires in/);

    expect(screenSpy).toHaveBeenCalledTimes(0);
  });

  it('does not render the World quote screen', async () => {
    const environment = await renderApp();
    await openRoute('WorldQuote', {
      beneficiary: buildBeneficiary({ country: 'US', transferType: 'world' }),
    });
    await typeText('You send', '100');
    await screen.findByText(/^Rate held/);
    await advanceCountdown(environment, /^Rate held/);
    resetRenderCount();

    await advanceCountdown(environment, /^Rate held/);

    expect(screenSpy).toHaveBeenCalledTimes(0);
  });
});

it('shows cached Home after unlocking while no request has been answered', async () => {
  const environment = await renderApp();
  const { server, storage } = environment;
  await screen.findByText('Balance');
  await waitFor(() =>
    expect(storage.items.get('sessionData')?.length).toBeGreaterThan(1000)
  );
  const withholdReply = () => new Promise<never>(() => {});
  server.on('get', '/me', withholdReply);
  server.on('get', '/home', withholdReply);

  await restartApp(environment);
  await unlockApp();

  expect(screen.getByText('€1,284.50')).toBeOnTheScreen();
});
