import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithServices } from '../../dev/testing';
import { useCountdown } from './useCountdown';
import { useCurrentUser } from './useCurrentUser';

const SERVER_TIME = '2027-01-10T12:00:00Z';

function Countdown() {
  useCurrentUser();
  return <Text>{useCountdown('2027-01-10T12:01:00Z')}</Text>;
}

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useCountdown', () => {
  it("follows the server's clock when the device's clock is an hour ahead", async () => {
    const serverOffsetMs = Date.parse(SERVER_TIME) - Date.now();
    await renderWithServices(<Countdown />, {
      now: SERVER_TIME,
      services: {
        clock: { now: () => Date.now() + serverOffsetMs + 3_600_000 },
      },
    });

    await advanceTime(18_000);

    expect(screen.getByText('42')).toBeOnTheScreen();
  });

  it('stops at zero', async () => {
    await renderWithServices(<Countdown />, { now: SERVER_TIME });

    await advanceTime(61_000);

    expect(screen.getByText('0')).toBeOnTheScreen();
  });
});
