import { useState } from 'react';
import type { SimulatedDevice } from '../fakes/device';
import { BillingSection } from './sections/BillingSection';
import { CardsSection } from './sections/CardsSection';
import { ClockSection } from './sections/ClockSection';
import { DeviceSection } from './sections/DeviceSection';
import { IdentitySection } from './sections/IdentitySection';
import { InboxSection } from './sections/InboxSection';
import { LoginsSection } from './sections/LoginsSection';
import { PushSection } from './sections/PushSection';
import { TopUpSection } from './sections/TopUpSection';
import { TransfersSection } from './sections/TransfersSection';
import { DeviceContext } from './useDevice';

interface SimulatorProps {
  device: SimulatedDevice;
}

export function Simulator({ device }: SimulatorProps) {
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <main className="simulator">
      <iframe
        key={launchCount}
        className="phone"
        title="Florin"
        src={`/phone.html${location.search}`}
      />
      <DeviceContext value={device}>
        <aside aria-label="Simulator">
          <h1>Simulator</h1>
          <LoginsSection />
          <InboxSection />
          <DeviceSection onRestartApp={() => setLaunchCount(launchCount + 1)} />
          <ClockSection />
          <IdentitySection />
          <TopUpSection />
          <TransfersSection />
          <CardsSection />
          <BillingSection />
          <PushSection />
        </aside>
      </DeviceContext>
    </main>
  );
}
