import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportConnection(isConnected: boolean | null) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected } as NetInfoState);
}

it('is offline without a connection', () => {
  const network = createNetwork();

  reportConnection(false);

  expect(network.isOnline()).toBe(false);
});

it('is online while the state is unknown', () => {
  const network = createNetwork();

  reportConnection(null);

  expect(network.isOnline()).toBe(true);
});

it('notifies subscribers only of changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  [true, false, false, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
