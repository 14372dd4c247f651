import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo, type Claims } from './expo';

const PLATFORMS = ['ios', 'android'];
const TOOLING = /^\/(dev|test|e2e|scripts|training)\/|^\/src\/.*\.test\.tsx?$|\/react-native-web\//;

function bundledFiles(folder: string, platform: string): string[] {
  const bundles = join(folder, '_expo/static/js', platform);
  const maps = readdirSync(bundles).filter((name) => name.endsWith('.map'));
  return maps.flatMap((name) => JSON.parse(readFileSync(join(bundles, name), 'utf8')).sources);
}

/** Exports what a release would ship, and reads from the source maps what went into it. */
export function checkPhoneBundles(folder: string): Claims {
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo('export', '--source-maps', '--output-dir', folder, ...bytecode);

  const claims: Claims = {};
  for (const platform of PLATFORMS) {
    const files = bundledFiles(folder, platform);
    claims[`The ${platform} bundle holds the device's services`] = files.includes(
      '/src/device/createDeviceServices.ts',
    );
    claims[`The ${platform} bundle holds no stand-in, fake or test`] = !files.some((file) =>
      TOOLING.test(file),
    );
  }
  return claims;
}
