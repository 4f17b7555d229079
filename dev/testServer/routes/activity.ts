import type { Schema } from '../../../src/api/types';
import type { TestServer } from '../TestServer';

export function buildBudget(
  overrides: Partial<Schema<'Budget'>> = {}
): Schema<'Budget'> {
  return {
    month: '2027-01',
    previousMonth: '2026-12',
    currency: 'EUR',
    dayCount: 31,
    remainingDayCount: 29,
    spentMinor: 10000,
    cumulativeMinor: [2000, 2000, 10000],
    previousCumulativeMinor: [1000, 5000, 7000, 30000],
    categories: [
      { category: 'groceries', spentMinor: 7500 },
      { category: 'transport', spentMinor: 2500 },
    ],
    ...overrides,
  };
}

export function addActivityRoutes(server: TestServer): void {
  const preferences: Schema<'NotificationPreferences'> = {
    cardPayments: true,
    moneyReceived: true,
    budgetAlerts: true,
  };

  server.on('get', '/transactions', () => ({ items: [] }));
  server.on('get', '/budget', () => buildBudget());
  server.on('put', '/budget/limits/{scope}', () => undefined);
  server.on('delete', '/budget/limits/{scope}', () => undefined);
  server.on('get', '/statements', () => ({
    currency: 'EUR',
    items: [
      { month: '2027-01', closingBalanceMinor: 128450, isFinal: false },
      { month: '2026-12', closingBalanceMinor: 95000, isFinal: true },
    ],
  }));
  server.on('put', '/push-token', () => undefined);
  server.on('get', '/notification-preferences', () => preferences);
  server.on('patch', '/notification-preferences', ({ body }) =>
    Object.assign(preferences, body)
  );
}
