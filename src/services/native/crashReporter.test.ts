import * as Sentry from '@sentry/react-native';
import { startCrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.example.com/1';
const SECRETS = [
  '4242424242424242',
  '135790',
  'eyJhbGciOiJIUzI1NiJ9',
  'camille@example.com',
  'Camille Martin',
  '+33612345678',
];

const mockSend = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK runs, with a transport that records what would leave the phone.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  return {
    ...sdk,
    init: (options: object) =>
      sdk.init({
        ...options,
        enableNative: false,
        enableNativeNagger: false,
        patchGlobalPromise: false,
        // This integration asks Metro for symbols in debug builds.
        integrations: (defaults: { name: string }[]) =>
          defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
        transport: () => ({ send: mockSend, flush: async () => true }),
      }),
  };
});

async function getSentText(): Promise<string> {
  await Sentry.flush();
  return JSON.stringify(mockSend.mock.calls);
}

async function listLeakedSecrets(): Promise<string[]> {
  const sentText = await getSentText();
  expect(sentText).toContain('"exception"');
  return SECRETS.filter((secret) => sentText.includes(secret));
}

beforeEach(() => mockSend.mockClear());

it('sends nothing without a DSN', async () => {
  startCrashReporter(undefined).captureError(new Error('failed'));

  expect(await getSentText()).toBe('[]');
});

describe('with a DSN', () => {
  it('sends the error type and the visited routes', async () => {
    const reporter = startCrashReporter(DSN);

    reporter.recordNavigation('TransferReview');
    reporter.captureError(new TypeError('undefined is not a function'));

    const sentText = await getSentText();
    expect(sentText).toContain('"value":"undefined is not a function"');
    expect(sentText).toContain('"message":"TransferReview"');
  });

  it('leaves out user data in an error message', async () => {
    startCrashReporter(DSN).captureError(new Error(SECRETS.join(' ')));

    expect(await listLeakedSecrets()).toEqual([]);
  });

  it('leaves out a card number used as a property name', async () => {
    const message = "Cannot read property '4242424242424242' of undefined";

    startCrashReporter(DSN).captureError(new TypeError(message));

    expect(await listLeakedSecrets()).toEqual([]);
  });

  it('leaves out user data in a thrown object', async () => {
    startCrashReporter(DSN).captureError({ config: { data: SECRETS } });

    expect(await listLeakedSecrets()).toEqual([]);
  });

  it('leaves out user data in breadcrumbs and in the scope', async () => {
    const reporter = startCrashReporter(DSN);
    Sentry.addBreadcrumb({ category: 'xhr', data: { url: SECRETS.join() } });
    Sentry.setUser({ email: 'camille@example.com' });
    Sentry.setContext('device', { name: 'Camille Martin' });

    reporter.captureError(new RangeError('Invalid time value'));

    expect(await listLeakedSecrets()).toEqual([]);
  });

  it('does not reject when Sentry is unreachable', async () => {
    mockSend.mockRejectedValueOnce(new Error('Network request failed'));

    startCrashReporter(DSN).captureError(new Error('failed'));

    await expect(Sentry.flush()).resolves.toBe(true);
  });
});
