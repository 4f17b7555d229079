import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceState } from '../../dev/fakes/device';
import type {} from '../../dev/preview/browserDevice';
import {
  CREDENTIAL_PREFIX,
  DEVICE_STATE_KEY,
  STORAGE_PREFIX,
} from '../../dev/preview/browserStore';
import { buildSignedInDevice, TEST_SECURITY_CODE } from '../../dev/seedDevice';
import type { DevServer, Member, MemberOptions } from './devServer';

function addPrefix(prefix: string, items: Record<string, string>) {
  return Object.entries(items).map(([key, value]) => [prefix + key, value]);
}

/** Drives the app on one simulated phone. */
export class PhoneApp {
  constructor(
    readonly page: Page,
    private readonly devServer: DevServer,
    private readonly languageTag: string
  ) {}

  /** Starts a fresh install. */
  async open(deviceState: Partial<DeviceState> = {}): Promise<void> {
    await this.install({ keychain: {}, storage: {} }, deviceState);
  }

  /** Starts an install on which `member` is signed in, at the lock screen. */
  async openLocked(
    member: Member,
    deviceState: Partial<DeviceState> = {}
  ): Promise<void> {
    await this.install(buildSignedInDevice(member), deviceState);
  }

  /** Starts an install on which `member` is signed in, and unlocks it. */
  async openAs(
    member: Member,
    deviceState: Partial<DeviceState> = {}
  ): Promise<void> {
    await this.openLocked(member, deviceState);
    await this.unlock();
  }

  /** Creates a member and opens their Home. */
  async openAsMember(
    options?: MemberOptions,
    deviceState?: Partial<DeviceState>
  ): Promise<Member> {
    const member = await this.devServer.createMember(options);
    await this.openAs(member, deviceState);
    return member;
  }

  /** Restarts the app. The phone keeps its keychain and storage. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  async unlock(): Promise<void> {
    await this.enterCode();
    await expect(this.getButton('0', true)).toBeHidden();
  }

  /** Presses the digits of `code` on the visible keypad. */
  async enterCode(code: string = TEST_SECURITY_CODE): Promise<void> {
    for (const digit of code) {
      await this.getButton(digit, true).last().click();
    }
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** Screens below the current one are hidden from roles, so they never match. */
  getButton(name: string | RegExp, exact = false): Locator {
    return this.page.getByRole('button', { name, exact });
  }

  /** Ignores the text of screens below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async updateDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      (state) => window.simulatedDevice.update(state),
      changes
    );
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.simulatedDevice.getState());
  }

  /** Moves the clocks of the server and the phone forward. */
  async advanceClock(durationMs: number): Promise<void> {
    const timeMs = (await this.getServerTimeMs()) + durationMs;
    await this.devServer.put('/dev/clock', { now: new Date(timeMs) });
    await this.updateDevice({ clockOffsetMs: await this.getClockOffsetMs() });
  }

  private async getServerTimeMs(): Promise<number> {
    const { now } = await this.devServer.get<{ now: string }>('/dev/clock');
    return Date.parse(now);
  }

  private async getClockOffsetMs(): Promise<number> {
    return (await this.getServerTimeMs()) - Date.now();
  }

  /** Starts an install with the stored items that dev/seedDevice.ts builds. */
  async install(
    { keychain, storage }: ReturnType<typeof buildSignedInDevice>,
    deviceState: Partial<DeviceState> = {}
  ): Promise<void> {
    const state: Partial<DeviceState> = {
      languageTag: this.languageTag,
      clockOffsetMs: await this.getClockOffsetMs(),
      ...deviceState,
    };
    // Any document of the preview's origin gives access to its localStorage.
    await this.page.goto('/logo.svg');
    await this.page.evaluate(
      (entries) => {
        localStorage.clear();
        Object.assign(localStorage, Object.fromEntries(entries));
      },
      [
        ...addPrefix(CREDENTIAL_PREFIX, keychain),
        ...addPrefix(STORAGE_PREFIX, storage),
        [DEVICE_STATE_KEY, JSON.stringify(state)],
      ]
    );
    await this.page.goto(`/phone.html?apiUrl=${this.devServer.url}`);
    await this.page.waitForFunction(() => window.simulatedDevice);
  }
}
