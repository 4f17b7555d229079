import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../package.json';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const UNLINKED_PACKAGES: Record<Platform, string[]> = {
  android: ['@react-native-community/push-notification-ios'],
  ios: ['@react-native-firebase/app', '@react-native-firebase/messaging'],
};

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = `node_modules/${packageName}`;
  return platform === 'android'
    ? existsSync(`${directory}/android`)
    : readdirSync(directory).some((name) => name.endsWith('.podspec'));
}

function checkAutolinking(config: AutolinkingConfig, platform: Platform) {
  const packageNames = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name, platform)
  );
  for (const name of packageNames) {
    const isLinked = Boolean(config.dependencies[name]?.platforms[platform]);
    const expectedIsLinked = !UNLINKED_PACKAGES[platform].includes(name);
    if (isLinked !== expectedIsLinked) {
      throw new Error(
        `autolinking package=${name} platform=${platform}: isLinked=${isLinked}, expected ${expectedIsLinked}`
      );
    }
  }
}

function runCodegen(platform: Platform) {
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=build/codegen/${platform}`,
  ]);
}

const config: AutolinkingConfig = JSON.parse(
  execFileSync('react-native', ['config'], { encoding: 'utf8' })
);
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(config, platform);
  runCodegen(platform);
  console.log(`${platform}: autolinking and codegen succeeded`);
}
