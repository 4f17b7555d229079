import { useState } from 'react';
import { ActionButton, CurrentUser, Input, Section, Select } from '../controls';
import { devApi, usePolledValue } from '../panelApi';

const CARD_TYPES = ['virtual', 'physical'] as const;
const MERCHANT_CATEGORY_CODES = {
  'Marché Bastille': '5411',
  'Chez Paulette': '5812',
  'Nordic Outdoor Store': '5941',
  'Métro': '4111',
  'Hôtel du Port': '7011',
};
const PAYMENT_STEPS = {
  clearing: 'Clear for the amount above',
  reversal: 'Reverse',
  refund: 'Refund the amount above',
};

type Merchant = keyof typeof MERCHANT_CATEGORY_CODES;

interface Decision {
  status: string;
  feeMinor: number;
  declineReason?: string;
}

interface Payment {
  paymentId: string;
  merchant: string;
  amountMinor: number;
  status: string;
}

export function CardsSection() {
  return (
    <Section title="Cards">
      <CurrentUser>{(userId) => <CardControls userId={userId} />}</CurrentUser>
    </Section>
  );
}

function CardControls({ userId }: { userId: string }) {
  const [cardType, setCardType] =
    useState<(typeof CARD_TYPES)[number]>('virtual');
  const [merchant, setMerchant] = useState<Merchant>('Marché Bastille');
  const [amount, setAmount] = useState('23.80');
  const amountMinor = Math.round(Number(amount) * 100);
  const purchase = {
    kind: 'card',
    merchant,
    merchantCategoryCode: MERCHANT_CATEGORY_CODES[merchant],
  };

  async function sendPayment(payment: object) {
    const { status, declineReason, feeMinor } = await devApi.post<Decision>(
      '/dev/card-payments',
      { userId, cardType, amountMinor, ...payment }
    );
    return `${status}: ${declineReason ?? `fee ${(feeMinor / 100).toFixed(2)}`}`;
  }

  async function sendShipment(status: 'shipped' | 'delivered') {
    const { last4 } = await devApi.post<{ last4: string }>(
      '/dev/card-shipments',
      {
        userId,
        status,
      }
    );
    return `The card ends in ${last4}.`;
  }

  return (
    <>
      <Select
        label="Card"
        value={cardType}
        onChange={setCardType}
        options={CARD_TYPES}
      />
      <Select
        label="Merchant"
        value={merchant}
        onChange={setMerchant}
        options={Object.keys(MERCHANT_CATEGORY_CODES) as Merchant[]}
      />
      <Input label="Amount" type="number" value={amount} onChange={setAmount} />
      <ActionButton
        label="Pay in a shop"
        onPress={() => sendPayment(purchase)}
      />
      <ActionButton
        label="Pay online with 3-D Secure"
        onPress={() => sendPayment({ ...purchase, requires3ds: true })}
      />
      <ActionButton
        label="Withdraw"
        onPress={() => sendPayment({ kind: 'atm', merchant: 'ATM République' })}
      />
      <PaymentSteps userId={userId} amountMinor={amountMinor} />
      <ActionButton
        label="Ship the physical card"
        onPress={() => sendShipment('shipped')}
      />
      <ActionButton
        label="Deliver it"
        onPress={() => sendShipment('delivered')}
      />
    </>
  );
}

interface PaymentStepsProps {
  userId: string;
  amountMinor: number;
}

function PaymentSteps({ userId, amountMinor }: PaymentStepsProps) {
  const payments = usePolledValue<Payment[]>(
    `/dev/card-payments?userId=${userId}`
  );
  const [selectedId, setSelectedId] = useState<string>();
  const payment =
    payments?.find(({ paymentId }) => paymentId === selectedId) ??
    payments?.[0];

  if (!payments || !payment) {
    return null;
  }
  return (
    <>
      <label>
        Payment
        <select
          value={payment.paymentId}
          onChange={(event) => setSelectedId(event.target.value)}
        >
          {payments.map((option) => (
            <option key={option.paymentId} value={option.paymentId}>
              {(option.amountMinor / 100).toFixed(2)} {option.status},{' '}
              {option.merchant}
            </option>
          ))}
        </select>
      </label>
      {Object.entries(PAYMENT_STEPS).map(([step, label]) => (
        <ActionButton
          key={step}
          label={label}
          onPress={() =>
            devApi.post(`/dev/card-payments/${payment.paymentId}/${step}`, {
              amountMinor,
            })
          }
        />
      ))}
    </>
  );
}
