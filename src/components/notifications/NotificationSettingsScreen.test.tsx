import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithServices, TestServerError } from '../../../dev/testing';
import type { PermissionStatus } from '../../services';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const DENIED_TITLE = 'Notifications are off on this phone';

async function renderSettings(notificationPermission: PermissionStatus) {
  const environment = await renderWithServices(<NotificationSettingsScreen />, {
    device: { notificationPermission, deviceId: 'device-token' },
  });
  await screen.findByText('Budget alerts');
  return environment;
}

const getBudgetSwitch = () =>
  screen.getByRole('switch', { name: 'Budget alerts' });

it('sends only the changed preference', async () => {
  const { server } = await renderSettings('granted');

  fireEvent(getBudgetSwitch(), 'valueChange', false);

  await waitFor(() =>
    expect(
      server.getRequests('patch', '/notification-preferences')
    ).toMatchObject([{ body: { budgetAlerts: false } }])
  );
  expect(getBudgetSwitch()).not.toBeChecked();
});

it('turns the switch back when saving fails', async () => {
  const { server } = await renderSettings('granted');
  server.on('patch', '/notification-preferences', () => {
    throw new TestServerError(503, 'service_unavailable');
  });

  fireEvent(getBudgetSwitch(), 'valueChange', false);

  await screen.findByText("We couldn't save that change");
  await waitFor(() => expect(getBudgetSwitch()).toBeChecked());
});

it('registers the push token once permission is granted', async () => {
  const { server } = await renderSettings('undetermined');
  expect(server.getRequests('put', '/push-token')).toEqual([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() =>
    expect(server.getRequests('put', '/push-token')).toMatchObject([
      { body: { platform: 'android', token: 'device-token' } },
    ])
  );
});

it('links to the system settings when permission is denied', async () => {
  const { services } = await renderSettings('denied');
  const openSettings = jest.spyOn(services.links, 'openSettings');

  fireEvent.press(
    await screen.findByRole('button', { name: /^Open settings/i })
  );

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('notices a permission granted in the system settings', async () => {
  const { device } = await renderSettings('denied');
  await screen.findByText(DENIED_TITLE);

  act(() => device.update({ appStatus: 'inactive' }));
  await act(async () =>
    device.update({ appStatus: 'active', notificationPermission: 'granted' })
  );

  expect(screen.queryByText(DENIED_TITLE)).not.toBeOnTheScreen();
});
