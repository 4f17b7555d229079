import { useContext } from 'react';
import { createFakeBilling } from '../../fakes/billing';
import { decodeReceipt } from '../../fakes/storeReceipt';
import { ActionButton, CurrentUser, Section, Select } from '../controls';
import { devApi } from '../panelApi';
import { DeviceContext, useDevice } from '../useDevice';

function describePurchase(storeReceipt: string | null): string {
  if (!storeReceipt) {
    return 'none';
  }
  const { period, cancelledAtSec } = decodeReceipt(storeReceipt);
  return `${period}ly, ${cancelledAtSec === 0 ? 'renewing' : 'cancelled'}`;
}

export function BillingSection() {
  const device = useContext(DeviceContext);
  const { state, updateDevice } = useDevice();

  async function loadMemberPurchase(userId: string) {
    const { receipt } = await devApi.get<{ receipt: string }>(
      `/dev/store-receipts/${userId}`
    );
    updateDevice({ storeReceipt: receipt || null });
  }

  async function cancelInStore() {
    const { status } = await createFakeBilling(device).cancel();
    return status === 'succeeded'
      ? 'The app reports it after the next unlock.'
      : status;
  }

  return (
    <Section title="App store">
      <p>Purchase: {describePurchase(state.storeReceipt)}</p>
      <p>
        To cancel a seeded subscription, first use the member&apos;s store
        account.
      </p>
      <Select
        label="Outcome of a store action"
        options={['succeeded', 'cancelled', 'failed', 'unavailable']}
        value={state.billingOutcome}
        onChange={(billingOutcome) => updateDevice({ billingOutcome })}
      />
      <ActionButton label="Cancel in the store's app" onPress={cancelInStore} />
      <ActionButton
        label="Use an empty store account"
        onPress={async () => updateDevice({ storeReceipt: null })}
      />
      <CurrentUser>
        {(userId) => (
          <ActionButton
            label="Use the member's store account"
            onPress={() => loadMemberPurchase(userId)}
          />
        )}
      </CurrentUser>
    </Section>
  );
}
