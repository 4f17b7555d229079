import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DevServer, Member } from './devServer';
import { Onboarding } from './onboarding';
import type { PhoneApp } from './PhoneApp';

/** The steps of the profile and recovery screens, in the language of `t`. */
export class ProfileSteps {
  readonly onboarding: Onboarding;

  constructor(
    private readonly app: PhoneApp,
    private readonly devServer: DevServer,
    private readonly t: TFunction
  ) {
    this.onboarding = new Onboarding(app, devServer, t);
  }

  async openSettingsRow(row: 'personalDetails' | 'password' | 'devices') {
    const { app, t } = this;
    const name = t('navigation.tabs.Settings');
    await app.page.getByRole('tab', { name }).click();
    await app.pressButton(t(`settings.rows.${row}`));
  }

  async openRecovery(link: 'forgotPassword' | 'lostPhone') {
    const { app, t } = this;
    await app.open({ biometryType: null });
    await app.pressButton(t('onboarding.signIn.submit'));
    await app.pressButton(t(`onboarding.signIn.${link}`));
  }

  /** Screens below the current one can hold a field with the same label. */
  async fillField(label: string, text: string) {
    await this.onboarding.getField(label).last().fill(text);
  }

  async submitPasswords(currentPassword: string, newPassword: string) {
    const { app, t } = this;
    await this.fillField(t('profile.password.current'), currentPassword);
    await this.fillField(t('profile.password.new'), newPassword);
    await app.pressButton(t('profile.password.submit'));
    await app.enterCode();
  }

  async verifyPasswordReset({ email, phone }: Member) {
    const { app, onboarding, t } = this;
    await this.fillField(t('onboarding.fields.email'), email);
    await app.pressButton(t('onboarding.otp.sendCode'));
    await onboarding.enterOneTimeCode('email', email);
    await onboarding.enterOneTimeCode('sms', phone);
    await expect(app.getText(t('recovery.password.newHeading'))).toBeVisible();
  }

  async submitNewPassword(password: string) {
    await this.fillField(this.t('profile.password.new'), password);
    await this.app.pressButton(this.t('recovery.password.submit'));
  }

  async submitLostPhone(email: string, password: string) {
    const { app, t } = this;
    await this.fillField(t('onboarding.fields.email'), email);
    await this.fillField(t('onboarding.fields.password'), password);
    await app.pressButton(t('recovery.lostPhone.submit'));
  }

  /** Opens a session of `member` on another device, through the API. */
  async signInElsewhere(member: Member, deviceName: string) {
    const { email, phone, password } = member;
    const { id } = await this.devServer.post<{ id: string }>('/signin', {
      email,
      password,
      deviceId: deviceName,
      deviceName,
    });
    for (const recipient of [phone, email]) {
      const messages = await this.listMessages(recipient);
      const code = messages.find((message) => message.code)?.code;
      await this.devServer.post('/otp/verify', { verificationId: id, code });
    }
  }

  async listMessages(recipient: string) {
    const { items } = await this.devServer.get<{
      items: { subject: string; code?: string }[];
    }>(`/dev/messages?to=${encodeURIComponent(recipient)}`);
    return items;
  }
}
