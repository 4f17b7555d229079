import type { TFunction } from 'i18next';

import type { Schema } from '../../src/api/types';
import {
  type DevServer,
  expect,
  type Member,
  type PhoneApp,
  test as base,
} from '../fixtures';

export const ANNA_WEBER_IBAN = 'DE89370400440532013000';

export const US_RECIPIENT: Schema<'BeneficiaryRequest'> = {
  name: 'Maya Johnson',
  country: 'US',
  bankCode: '110000000',
  accountNumber: '000123456789',
};

export interface TransferSettings {
  payoutMode?:
    'succeed' | 'fail' | 'return' | 'timeout' | 'hold' | 'unreachable';
  isWebhookDoubled?: boolean;
  isRateFeedDown?: boolean;
}

/** Settings that `settings` omits return to their defaults. */
export async function setTransferSettings(
  devServer: DevServer,
  settings: TransferSettings = {}
): Promise<void> {
  await devServer.put('/dev/transfer-settings', {
    payoutMode: 'succeed',
    isWebhookDoubled: false,
    isRateFeedDown: false,
    ...settings,
  });
}

export function createRecipient(devServer: DevServer): Promise<Member> {
  return devServer.createMember({ firstName: 'Léa', lastName: 'Bernard' });
}

export function createBeneficiary(
  devServer: DevServer,
  member: Member,
  request: Schema<'BeneficiaryRequest'>
): Promise<Schema<'Beneficiary'>> {
  return devServer.sendAs(member, 'POST', '/beneficiaries', request);
}

/** Drafts and submits a transfer through the API. */
export async function sendTransfer(
  devServer: DevServer,
  sender: Member,
  request: Schema<'TransferDraftRequest'>
): Promise<Schema<'Transfer'>> {
  const draft = await devServer.sendAs<Schema<'Transfer'>>(
    sender,
    'POST',
    '/transfers/drafts',
    request
  );
  return devServer.sendAs(sender, 'POST', '/transfers', {
    draftId: draft.id,
    idempotencyKey: crypto.randomUUID(),
    amountMinor: draft.amountMinor,
    feeMinor: draft.feeMinor,
  });
}

/** Drives the Send screens. */
export class SendFlow {
  constructor(
    private readonly app: PhoneApp,
    private readonly t: TFunction
  ) {}

  async openHub(): Promise<void> {
    await this.app.getButton(this.t('home.send'), true).click();
  }

  async chooseType(type: Schema<'TransferType'>): Promise<void> {
    await this.app.pressButton(
      new RegExp(`^${this.t(`transfers.types.${type}`)}`)
    );
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.app.page.getByRole('textbox', { name: label }).fill(text);
  }

  async findMember(contact: string): Promise<void> {
    await this.fillField(this.t('transfers.search.label'), contact);
    await this.app.pressButton(this.t('transfers.search.submit'));
  }

  async chooseCountry(name: string): Promise<void> {
    await this.app.pressButton(
      new RegExp(`^${this.t('transfers.fields.country')}`)
    );
    await this.fillField(this.t('common.search'), name);
    await this.app.page.getByRole('radio', { name }).first().click();
  }

  async typeAmount(digits: string): Promise<void> {
    await expect(
      this.app.getButton(this.t('common.decimalSeparator'))
    ).toBeVisible();
    await this.app.enterCode(digits);
  }

  async pressContinue(): Promise<void> {
    await this.app.getButton(this.t('common.continue'), true).click();
  }

  /** Goes from Home to the Review of a member transfer. */
  async reviewMemberTransfer(recipient: Member, digits: string): Promise<void> {
    await this.openHub();
    await this.chooseType('member');
    await this.findMember(recipient.email);
    await this.typeAmount(digits);
    await this.pressContinue();
  }

  async confirm(): Promise<void> {
    await this.app.pressButton(this.t('transfers.review.confirm'));
    await this.app.enterCode();
  }

  /** Locates a label-and-value row that has both texts. */
  getRow(label: string, value: string) {
    return this.app.page
      .getByText(label, { exact: true })
      .filter({ visible: true })
      .locator('..')
      .filter({ hasText: value });
  }
}

/** Adds `send`, and restores the simulator's transfer settings for the worker's next test. */
export const test = base.extend<{ send: SendFlow }>({
  send: [
    async ({ app, devServer, t }, provide) => {
      await provide(new SendFlow(app, t));
      await setTransferSettings(devServer);
    },
    { auto: true },
  ],
});
