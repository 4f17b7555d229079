import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomInt } from 'node:crypto';
import type { DeviceState } from '../../dev/fakes/device';
import { buildProspectDevice } from '../../dev/seedDevice';
import type { DevServer, Member } from './devServer';
import type { PhoneApp } from './PhoneApp';

export interface Applicant {
  email: string;
  phone: string;
  password: string;
}

export function createApplicant(): Applicant {
  const suffix = randomInt(100_000, 1_000_000);
  return {
    email: `ines.${suffix}@example.com`,
    phone: `+33781${suffix}`,
    password: 'a long passphrase',
  };
}

/** The steps from Welcome to Home, in the language of `t`. */
export class Onboarding {
  constructor(
    private readonly app: PhoneApp,
    private readonly devServer: DevServer,
    private readonly t: TFunction
  ) {}

  /** Starts an install on which a new user has signed up. Identity checks wait for `decide`. */
  async openAsProspect(deviceState?: Partial<DeviceState>): Promise<Member> {
    await this.devServer.put('/dev/identity-review', { mode: 'hold' });
    const prospect = await this.devServer.post<Member>('/dev/prospects', {
      residenceCountry: 'FR',
    });
    await this.app.install(buildProspectDevice(prospect), deviceState);
    return prospect;
  }

  async decide({ userId }: Member, decision: 'approve' | 'reject') {
    await this.devServer.post(`/dev/identity-checks/${userId}/${decision}`, {});
  }

  getField(label: string) {
    return this.app.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  async pressContinue() {
    await this.app.getButton(this.t('common.continue'), true).click();
  }

  async chooseCountry(name: string) {
    const { app, t } = this;
    await app.pressButton(t('onboarding.country.label'));
    await app.page
      .getByRole('textbox', { name: t('common.search') })
      .fill(name);
    await app.page.getByRole('radio', { name, exact: true }).click();
    await expect(app.page.getByRole('dialog')).toBeHidden();
  }

  async fillLogin({ email, phone, password }: Applicant) {
    await this.getField(this.t('onboarding.fields.email')).fill(email);
    await this.getField(this.t('onboarding.fields.phone')).fill(phone);
    await this.getField(this.t('onboarding.fields.password')).fill(password);
  }

  /** Enters the latest code that the server sent to `destination`. */
  async enterOneTimeCode(channel: 'sms' | 'email', destination: string) {
    const field = this.getField(this.t(`onboarding.otp.label.${channel}`));
    await expect(field).toBeVisible();
    const readCode = async () => {
      const { items } = await this.devServer.get<{
        items: { code?: string }[];
      }>(`/dev/messages?to=${encodeURIComponent(destination)}`);
      return items[0]?.code;
    };
    await expect.poll(readCode).toBeDefined();
    await field.fill((await readCode())!);
  }

  async enterBothCodes({ phone, email }: Applicant) {
    await this.enterOneTimeCode('sms', phone);
    await this.enterOneTimeCode('email', email);
  }

  async signUp(applicant: Applicant, countryName = 'France') {
    await this.app.pressButton(this.t('onboarding.welcome.openAccount'));
    await this.chooseCountry(countryName);
    await this.pressContinue();
    await this.fillLogin(applicant);
    await this.pressContinue();
    await this.enterBothCodes(applicant);
  }

  async submitCredentials({ email, password }: Applicant) {
    await this.getField(this.t('onboarding.fields.email')).fill(email);
    await this.getField(this.t('onboarding.fields.password')).fill(password);
    await this.app.pressButton(this.t('onboarding.signIn.submit'));
  }

  async fillName() {
    const { app, t } = this;
    await this.getField(t('onboarding.fields.firstName')).fill('Inès');
    await this.getField(t('onboarding.fields.lastName')).fill('Moreau');
    await app.pressButton(t('onboarding.fields.dateOfBirth'));
    await app.page.getByTestId('date-picker').fill('1990-05-17');
    await app.pressButton(t('onboarding.fields.dateOfBirth'));
  }

  async fillAddress() {
    const { t } = this;
    await this.getField(t('onboarding.fields.line1')).fill('12 rue des Lilas');
    await this.getField(t('onboarding.fields.postalCode')).fill('69003');
    await this.getField(t('onboarding.fields.city')).fill('Lyon');
  }

  /** Goes from the identity introduction to the camera. */
  async submitDetails() {
    await this.app.pressButton(this.t('onboarding.identity.intro.start'));
    await this.fillName();
    await this.pressContinue();
    await this.fillAddress();
    await this.pressContinue();
    await this.pressContinue();
  }

  async submitPhotos(source: 'capture' | 'pick' = 'capture') {
    const { app, t } = this;
    for (const subject of ['documentPhoto', 'selfie'] as const) {
      await app.pressButton(t(`onboarding.identity.photo.${source}`));
      await app.pressButton(t(`onboarding.identity.${subject}.submit`));
    }
  }

  async chooseCode(code?: string) {
    const { app, t } = this;
    await expect(app.getText(t('lock.newCode.title'))).toBeVisible();
    await app.enterCode(code);
    await expect(app.getText(t('lock.newCode.repeatTitle'))).toBeVisible();
    await app.enterCode(code);
  }
}
