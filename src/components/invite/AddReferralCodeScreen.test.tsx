import { screen } from '@testing-library/react-native';

import {
  openRoute,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing';
import { KNOWN_REFERRAL_CODE } from '../../../dev/testServer/routes/plans';

async function submitCode(code: string) {
  const environment = await renderApp();
  await openRoute('AddReferralCode');
  await typeText('Referral code', code);
  await pressButton('Add code');
  return environment;
}

it('confirms a known code', async () => {
  await submitCode(KNOWN_REFERRAL_CODE);

  expect(await screen.findByText('Code added')).toBeOnTheScreen();
});

it('names the cause for an unknown code', async () => {
  await submitCode('UNKNOWN2');

  expect(await screen.findByText(/We don't know this code/)).toBeOnTheScreen();
});

it('sends no request for a blank code', async () => {
  const { server } = await submitCode('  ');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(server.getRequests('post', '/referrals')).toEqual([]);
});
