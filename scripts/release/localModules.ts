import { execFileSync } from 'node:child_process';

import type { Claims } from './expo';

const LOCAL_MODULES = {
  apple: ['audio-buffer-size', 'backup-exclusion', 'usb-midi'],
  android: ['headphones', 'usb-midi'],
};

export function checkLocalModules(): Claims {
  const claims: Claims = {};
  for (const [platform, names] of Object.entries(LOCAL_MODULES)) {
    const command = [
      require.resolve('expo/bin/autolinking'),
      'resolve',
      '--json',
      '--platform',
      platform,
    ];
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(
      execFileSync(process.execPath, command, { encoding: 'utf8' }),
    );
    for (const name of names)
      claims[`${name} is linked for ${platform}`] = modules.some(
        ({ packageName }) => packageName === name,
      );
  }
  return claims;
}
