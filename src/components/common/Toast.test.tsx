import { renderWithServices } from '../../../dev/testing';
import { Toast } from './Toast';

it.each([
  ['success', 'success'],
  ['danger', 'error'],
] as const)('plays a haptic for the %s tone', async (tone, expectedEffect) => {
  const { device } = await renderWithServices(
    <Toast content={{ message: 'Saved', tone }} onExited={jest.fn()} />
  );

  expect(device.records.hapticEffects).toEqual([expectedEffect]);
});
