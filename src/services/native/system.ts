import 'react-native-get-random-values';
import { randomBytes } from '@noble/hashes/utils.js';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import {
  getBuildNumber,
  getModel,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';
import type {
  Clipboard,
  DeviceInfo,
  DeviceLocale,
  Haptics,
  Links,
  RandomSource,
} from '../system';

const HAPTIC_TYPES = {
  keyPress: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const random: RandomSource = { getBytes: randomBytes };

export const clipboard: Clipboard = {
  copyText: (text) => NativeClipboard.setString(text),
};

export const haptics: Haptics = {
  trigger: (effect) => trigger(HAPTIC_TYPES[effect]),
};

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getCountryCode: getCountry,
};

export function readDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    modelName: getModel(),
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    getDeviceId: getUniqueId,
  };
}
