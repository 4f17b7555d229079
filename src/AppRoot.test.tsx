import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneSafeArea } from '../dev/PhoneSafeArea';
import { createTestEnvironment } from '../dev/testing';
import { AppRoot } from './AppRoot';

function renderWithKeychainFailure() {
  const environment = createTestEnvironment();
  const error = new Error('keychain unavailable');
  jest
    .spyOn(environment.credentialStore, 'getItem')
    .mockRejectedValueOnce(error);
  jest.spyOn(console, 'error').mockImplementation();
  render(<AppRoot services={environment.services} />, {
    wrapper: PhoneSafeArea,
  });
  return { ...environment, error };
}

afterEach(() => jest.restoreAllMocks());

it('shows the crash screen and reports the error', async () => {
  const { device, error } = renderWithKeychainFailure();

  await screen.findByRole('heading', { name: 'Something went wrong' });

  expect(device.records.capturedErrors).toEqual([error]);
});

it('starts the app again from the crash screen', async () => {
  renderWithKeychainFailure();

  fireEvent.press(await screen.findByRole('button', { name: 'Reopen Florin' }));

  expect(
    await screen.findByRole('button', { name: 'Open account' })
  ).toBeOnTheScreen();
});
