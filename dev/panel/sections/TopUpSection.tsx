import { useState } from 'react';
import { parseAmountInput } from '../../../src/utils/amountInput';
import { TEST_DEBIT_CARDS } from '../../testServer/routes/account';
import { ActionButton, CurrentUser, Input, Section } from '../controls';
import { devApi } from '../panelApi';

function BankCreditForm({ userId }: { userId: string }) {
  const [amount, setAmount] = useState('250');
  const [senderName, setSenderName] = useState('Studio Lumen');
  const [reference, setReference] = useState('Invoice 1042');

  async function sendCredit() {
    const { amountMinor, error } = parseAmountInput(amount);
    if (error) {
      throw new Error(`invalid amount: ${error}`);
    }
    await devApi.post('/dev/bank-credits', {
      userId,
      amountMinor,
      senderName,
      reference: reference || undefined,
    });
  }

  return (
    <>
      <Input label="Amount" value={amount} onChange={setAmount} />
      <Input label="Sender" value={senderName} onChange={setSenderName} />
      <Input label="Reference" value={reference} onChange={setReference} />
      <ActionButton label="Receive bank transfer" onPress={sendCredit} />
    </>
  );
}

async function settleCharges(status: 'succeeded' | 'declined') {
  await devApi.post('/dev/charges/settle', { status });
}

export function TopUpSection() {
  return (
    <Section title="Money in">
      <CurrentUser>
        {(userId) => <BankCreditForm userId={userId} />}
      </CurrentUser>
      <p>Debit cards, with any future expiry date and any CVV:</p>
      {Object.entries(TEST_DEBIT_CARDS).map(([outcome, cardNumber]) => (
        <p key={outcome}>
          <code>{cardNumber}</code> {outcome}
        </p>
      ))}
      <ActionButton
        label="Confirm pending charges"
        onPress={() => settleCharges('succeeded')}
      />
      <ActionButton
        label="Decline pending charges"
        onPress={() => settleCharges('declined')}
      />
    </Section>
  );
}
