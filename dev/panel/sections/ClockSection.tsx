import { useEffect, useEffectEvent, useState } from 'react';
import { ActionButton, Input, Section } from '../controls';
import { devApi, usePolledValue } from '../panelApi';
import { useDevice } from '../useDevice';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_DRIFT_MS = 10_000;
const STEPS_MS = {
  '+1 minute': MINUTE_MS,
  '+15 minutes': 15 * MINUTE_MS,
  '+1 day': DAY_MS,
  '+31 days': 31 * DAY_MS,
};

export function ClockSection() {
  const { state, updateDevice } = useDevice();
  const serverClock = usePolledValue<{ now: string }>('/dev/clock');
  const [targetTime, setTargetTime] = useState('');

  // A restart of the server resets its clock, and the phone follows it.
  const followServerClock = useEffectEvent((now: string) => {
    const clockOffsetMs = Date.parse(now) - Date.now();
    if (Math.abs(clockOffsetMs - state.clockOffsetMs) > MAX_DRIFT_MS) {
      updateDevice({ clockOffsetMs });
    }
  });
  useEffect(
    () => serverClock && followServerClock(serverClock.now),
    [serverClock]
  );

  async function setClock(timeMs: number) {
    if (Number.isNaN(timeMs)) {
      throw new Error('"Date and time" is empty');
    }
    const { appStatus } = state;
    const clockOffsetMs = timeMs - Date.now();
    // An app spends a day in the background, and refetches its data on return.
    if (clockOffsetMs - state.clockOffsetMs > DAY_MS - MINUTE_MS) {
      updateDevice({ appStatus: 'background' });
    }
    try {
      await devApi.put('/dev/clock', { now: new Date(timeMs).toISOString() });
      updateDevice({ clockOffsetMs });
    } finally {
      updateDevice({ appStatus });
    }
  }

  return (
    <Section title="Clock">
      <p>
        Server and phone:{' '}
        {serverClock ? new Date(serverClock.now).toLocaleString() : 'unknown'}
      </p>
      {Object.entries(STEPS_MS).map(([label, stepMs]) => (
        <ActionButton
          key={label}
          label={label}
          onPress={() => setClock(Date.now() + state.clockOffsetMs + stepMs)}
        />
      ))}
      <Input
        label="Date and time"
        type="datetime-local"
        value={targetTime}
        onChange={setTargetTime}
      />
      <ActionButton
        label="Set clock"
        onPress={() => setClock(Date.parse(targetTime))}
      />
    </Section>
  );
}
