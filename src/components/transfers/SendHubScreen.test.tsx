import { act, fireEvent, screen } from '@testing-library/react-native';

import { MEMBER_CONTACT } from '../../../dev/testServer/routes/transfers';
import { openRoute, renderApp, TestServerError } from '../../../dev/testing';
import { pressButton, typeText } from '../../../dev/testing/userActions';

async function openHub() {
  const environment = await renderApp();
  await openRoute('SendHub');
  return environment;
}

it('opens the amount step for a recent payee', async () => {
  await openHub();

  await pressButton('Send to Léa B.');

  expect(screen.getByLabelText('Add a note')).toBeOnTheScreen();
});

it('disables every transfer type when the network is offline', async () => {
  const { device } = await openHub();

  await act(async () => device.update({ isOnline: false }));

  for (const name of [/^Member/, /^Bank/, /^Phone/, /^World/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('Member', () => {
  async function searchMember(contact: string) {
    await openHub();
    await pressButton(/^Member/);
    await typeText('Mobile number or e-mail', contact);
    await pressButton('Find member');
  }

  it('opens the amount step for the member that was found', async () => {
    await searchMember(MEMBER_CONTACT);

    expect(await screen.findByText('Send to Léa B.')).toBeOnTheScreen();
  });

  it('offers an invitation when nobody matches', async () => {
    await searchMember('nobody@example.com');

    expect(await screen.findByText(/No member uses this/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Invite them to Florin' })
    ).toBeOnTheScreen();
  });
});

describe('Bank', () => {
  it('shows why an IBAN was refused and keeps the input', async () => {
    const { server } = await openHub();
    server.on('post', '/beneficiaries', () => {
      throw new TestServerError(400, 'iban_invalid_characters', {
        field: 'iban',
      });
    });
    await pressButton(/^Bank/);
    await pressButton('Add a recipient');

    await typeText('Account holder', 'Anna Weber');
    await typeText('IBAN', 'DE89370400#440532013000');
    await pressButton('Save and continue');

    expect(
      await screen.findByText('An IBAN has only letters and digits')
    ).toBeOnTheScreen();
    expect(
      screen.getByDisplayValue('DE89370400#440532013000')
    ).toBeOnTheScreen();
  });

  it('removes a recipient from the list once the deletion is confirmed', async () => {
    await openHub();
    await pressButton(/^Bank/);

    await pressButton('Delete Anna Weber');
    await pressButton('Delete');

    expect(await screen.findByText('No recipients yet')).toBeOnTheScreen();
  });
});

describe('Phone', () => {
  it.each(['+33 6 12 34 56 78', '06 12 34 56 78'])(
    'drafts the chosen offer for the pasted number %s',
    async (text) => {
      const { server } = await openHub();
      await pressButton(/^Phone/);
      await typeText('Mobile number', text);
      await pressButton('See offers');

      fireEvent.press(await screen.findByRole('radio', { name: /1,600/ }));
      await pressButton('Continue');

      expect(server.getRequests('post', '/transfers/drafts')[0]?.body).toEqual({
        type: 'phone',
        phoneNumber: '+33612345678',
        offerId: 'credit-1000',
      });
    }
  );
});
