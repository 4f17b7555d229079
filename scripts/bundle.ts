import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve, sep } from 'node:path';

const MAX_BYTECODE_BYTES = 6_500_000;
const OUTPUT_DIRECTORY = 'build/bundle';
const HERMES_COMPILERS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, args: string[]) {
  execFileSync(command, args, { stdio: 'inherit' });
}

/** Uses the Metro and Hermes options of the native release builds. */
function buildBundle(platform: string) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
  ]);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ]
  );
  return { sourceMapPath, bytecodePath };
}

function listDevSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8')
  );
  const devDirectory = resolve('dev') + sep;
  return sources.filter((source) => resolve(source).startsWith(devDirectory));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const { sourceMapPath, bytecodePath } = buildBundle(platform);
  const devSources = listDevSources(sourceMapPath);
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains ${devSources.join(', ')}`);
  }
  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${byteCount} bytes, above the limit of ${MAX_BYTECODE_BYTES}`
    );
  }
}
