import type { Schema } from '../../../src/api/types';
import type { TestServer } from '../TestServer';

export function addActivityRoutes(server: TestServer): void {
  const preferences: Schema<'NotificationPreferences'> = {
    cardPayments: true,
    moneyReceived: true,
    budgetAlerts: true,
  };

  server.on('get', '/transactions', () => ({ items: [] }));
  server.on('put', '/push-token', () => undefined);
  server.on('get', '/notification-preferences', () => preferences);
  server.on('patch', '/notification-preferences', ({ body }) =>
    Object.assign(preferences, body)
  );
}
