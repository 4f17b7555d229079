import { useState } from 'react';

import { ActionButton, Checkbox, Section, Select } from '../controls';
import { devApi, usePolledValue } from '../panelApi';

const SETTINGS_PATH = '/dev/transfer-settings';
const PAYOUT_MODES = [
  'succeed',
  'fail',
  'return',
  'timeout',
  'hold',
  'unreachable',
] as const;

interface TransferSettings {
  payoutMode: (typeof PAYOUT_MODES)[number];
  isWebhookDoubled: boolean;
  isRateFeedDown: boolean;
}

export function TransfersSection() {
  const savedSettings = usePolledValue<TransferSettings>(SETTINGS_PATH);
  const [changes, setChanges] = useState<Partial<TransferSettings>>({});
  const settings = savedSettings && { ...savedSettings, ...changes };

  async function applyChanges() {
    await devApi.put(SETTINGS_PATH, changes);
    return 'Applied';
  }

  return (
    <Section title="Transfers">
      {settings && (
        <>
          <Select
            label="Payouts"
            options={PAYOUT_MODES}
            value={settings.payoutMode}
            onChange={(payoutMode) => setChanges({ ...changes, payoutMode })}
          />
          <Checkbox
            label="Deliver each webhook twice"
            value={settings.isWebhookDoubled}
            onChange={(isWebhookDoubled) =>
              setChanges({ ...changes, isWebhookDoubled })
            }
          />
          <Checkbox
            label="Rate feed down"
            value={settings.isRateFeedDown}
            onChange={(isRateFeedDown) =>
              setChanges({ ...changes, isRateFeedDown })
            }
          />
          <ActionButton label="Apply" onPress={applyChanges} />
        </>
      )}
      <p>
        Name check: DE89 3704 0044 0532 0130 00 is Anna Weber, UK account
        55779911 is James Smith, and NL91 ABNA 0417 1643 00 gives no answer. A
        mobile number that ends in 0000 has no offers.
      </p>
    </Section>
  );
}
