import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomInt } from 'node:crypto';

import { sendJsonRequest } from '../../dev/devApi';
import type { Schema } from '../../src/api/types';
import type { DevServer, Member, MemberOptions } from './devServer';
import type { PhoneApp } from './PhoneApp';
import { ANNA_WEBER_IBAN, createBeneficiary } from './transfers';

type SettingsRow =
  'plan' | 'invite' | 'exportData' | 'requestDeletion' | 'closeAccount';

const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  'base64'
);

export async function openSettingsRow(
  app: PhoneApp,
  t: TFunction,
  row: SettingsRow
): Promise<void> {
  await app.page
    .getByRole('tab', { name: t('navigation.tabs.Settings') })
    .click();
  await app.pressButton(new RegExp(`^${t(`settings.rows.${row}`)}`));
}

/** Formats the server's UTC date plus `monthCount` months, clamped to the month's end, as the English app does. */
export async function formatDateAfterMonths(
  devServer: DevServer,
  monthCount: number
): Promise<string> {
  const now = new Date(
    (await devServer.get<{ now: string }>('/dev/clock')).now
  );
  const date = new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthCount + 1, 0)
  );
  date.setUTCDate(Math.min(now.getUTCDate(), date.getUTCDate()));
  return date.toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

/** Signs a prospect up with the code of `inviter` and submits an identity check, which stays pending. */
export async function createInvitee(
  devServer: DevServer,
  inviter: Member,
  { firstName = 'Inès', lastName = 'Moreau', deviceId }: MemberOptions
): Promise<Member> {
  await devServer.put('/dev/identity-review', { mode: 'hold' });
  const invitee = await devServer.post<Member>('/dev/prospects', { deviceId });
  const headers = { Authorization: `Bearer ${invitee.accessToken}` };
  const form = new FormData();
  Object.entries({
    firstName,
    lastName,
    // An identity earns one reward, ever, and the tests of a worker share a database.
    dateOfBirth: new Date(Date.UTC(1960, 0, randomInt(15_000)))
      .toISOString()
      .slice(0, 10),
    line1: '3 place Bellecour',
    city: 'Lyon',
    postalCode: '69002',
    documentType: 'passport',
    documentCountry: 'FR',
    documentPhoto: new Blob([PIXEL_PNG]),
    selfie: new Blob([PIXEL_PNG]),
  }).forEach(([name, value]) => form.append(name, value));

  await sendJsonRequest(
    'POST',
    `${devServer.url}/referrals`,
    { referralCode: inviter.referralCode },
    headers
  );
  const response = await fetch(`${devServer.url}/kyc`, {
    method: 'POST',
    headers,
    body: form,
  });
  expect(response.status, await response.text()).toBe(200);
  return invitee;
}

export async function approveInvitee(
  devServer: DevServer,
  { userId }: Member
): Promise<void> {
  await devServer.post(`/dev/identity-checks/${userId}/approve`);
}

export function addPayoutAccount(
  devServer: DevServer,
  member: Member
): Promise<Schema<'Beneficiary'>> {
  return createBeneficiary(devServer, member, {
    name: 'Anna Weber',
    iban: ANNA_WEBER_IBAN,
  });
}
