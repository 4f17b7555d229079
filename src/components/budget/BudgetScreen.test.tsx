import { act, fireEvent, screen } from '@testing-library/react-native';

import { openRoute, renderApp, TestServerError } from '../../../dev/testing';
import { buildBudget } from '../../../dev/testServer/routes/activity';
import type { Schema } from '../../api/types';

const LIMIT_PATH = '/budget/limits/{scope}';
const PROGRESS: Schema<'BudgetProgress'> = {
  limitMinor: 50000,
  remainingMinor: 40000,
  dailyAllowanceMinor: 1379,
  status: 'within_limit',
};

async function openBudget(overrides: Partial<Schema<'Budget'>> = {}) {
  const environment = await renderApp({
    routes: (server) =>
      server.on('get', '/budget', () => buildBudget(overrides)),
  });
  await openRoute('Budget');
  await screen.findByText('Spent so far');
  return environment;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
  }
}

it('describes the chart and the previous month in text', async () => {
  await openBudget();

  expect(
    screen.getByRole('img', {
      name: 'Chart of spending day by day, reaching €100.00. €30.00 more than this time in December.',
    })
  ).toBeOnTheScreen();
});

it('shows the total by the touched day', async () => {
  await openBudget();
  const chart = screen.getByRole('img', { name: /^Chart of spending/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });

  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 28 } });

  expect(screen.getByText('Spent by 2 Jan')).toBeOnTheScreen();
  expect(screen.getByText('€20.00')).toBeOnTheScreen();
});

it('shows what is left and what that allows per day', async () => {
  await openBudget({ progress: PROGRESS });

  expect(screen.getByText('€400.00 left')).toBeOnTheScreen();
  expect(screen.getByText("That's €13.79 a day for 29 days")).toBeOnTheScreen();
});

it('shows by how much a budget is exceeded', async () => {
  await openBudget({
    progress: { ...PROGRESS, remainingMinor: -1200, status: 'limit_reached' },
  });

  expect(screen.getByText('€12.00 over')).toBeOnTheScreen();
});

it('offers no editing in a finished month', async () => {
  const { server } = await openBudget();
  server.on('get', '/budget', () =>
    buildBudget({ month: '2026-12', nextMonth: '2027-01', progress: PROGRESS })
  );

  await pressButtons('Previous month');

  await screen.findByText('Spent in December');
  expect(
    screen.queryByRole('button', { name: /Edit budget|Add a budget/ })
  ).toBeNull();
});

it('leads back from a month that failed to load', async () => {
  const { server } = await openBudget();
  server.on('get', '/budget', ({ query }) => {
    if (query.month === '2026-12') {
      throw new TestServerError(503, 'service_unavailable');
    }
    return buildBudget();
  });
  await pressButtons('Previous month');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButtons('Next month');

  expect(await screen.findByText('Spent so far')).toBeOnTheScreen();
});

it("opens a category's transactions of the month", async () => {
  const { server } = await openBudget();

  await pressButtons('Transport, €25.00, 25% of spending');

  await screen.findByText('Nothing spent in January.');
  expect(
    server.getRequests('get', '/transactions').at(-1)?.query
  ).toMatchObject({
    category: 'transport',
    month: '2027-01',
  });
});

it('saves a budget for a chosen category', async () => {
  const { server } = await openBudget();
  await pressButtons('Add a budget');
  fireEvent.press(await screen.findByRole('radio', { name: 'Travel' }));

  await pressButtons('7', '5', 'Save budget');

  await screen.findByText('Budget saved');
  expect(server.getRequests('put', LIMIT_PATH)).toMatchObject([
    { path: '/budget/limits/travel', body: { amountMinor: 7500 } },
  ]);
});

it("shows the server's refusal beside the amount", async () => {
  const { server } = await openBudget();
  server.on('put', LIMIT_PATH, () => {
    throw new TestServerError(422, 'invalid_budget_amount');
  });

  await pressButtons(
    /^Set a monthly budget/,
    'Decimal separator',
    '5',
    'Save budget'
  );

  expect(
    await screen.findByText('Choose a budget between 1 and 1,000,000.')
  ).toBeOnTheScreen();
});

it('removes a budget after a confirmation', async () => {
  const { server } = await openBudget({ progress: PROGRESS });
  await pressButtons('Edit budget', 'Remove budget');
  await screen.findByText('Remove this budget?');

  await pressButtons('Remove budget');

  await screen.findByText('Budget removed');
  expect(server.getRequests('delete', LIMIT_PATH)).toHaveLength(1);
});

it('disables saving while offline', async () => {
  const { device } = await openBudget({ progress: PROGRESS });
  await pressButtons('Edit budget');

  act(() => device.update({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Save budget' })).toBeDisabled();
});
