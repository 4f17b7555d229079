import NativeClipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { clipboard, haptics, links, locale, readDeviceInfo } from './system';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '42',
  getModel: () => 'iPhone 17',
  getUniqueId: async () => 'device-1',
  getVersion: () => '1.2.0',
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-BE' }, { languageTag: 'en-GB' }],
}));

it('copies text to the clipboard', () => {
  clipboard.copyText('FR76');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('FR76');
});

it("triggers the system's error haptic", () => {
  haptics.trigger('error');

  expect(trigger).toHaveBeenCalledWith('notificationError');
});

it('rejects when no app can open a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity'));

  await expect(links.openUrl('mailto:a@example.com')).rejects.toThrow(
    'No Activity'
  );
});

it('lists the languages in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['fr-BE', 'en-GB']);
});

it('describes the device and the build', () => {
  expect(readDeviceInfo()).toMatchObject({
    platform: 'ios',
    modelName: 'iPhone 17',
    appVersion: '1.2.0',
    buildNumber: '42',
  });
});
