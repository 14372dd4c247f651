import { askAutolinking, type Claims } from './expo';

const LOCAL_MODULES = {
  apple: ['audio-buffer-size', 'backup-exclusion', 'usb-midi'],
  android: ['headphones', 'usb-midi'],
};

export function checkLocalModules(): Claims {
  const claims: Claims = {};
  for (const [platform, names] of Object.entries(LOCAL_MODULES)) {
    const { modules } = askAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
    const linked = modules.map(({ packageName }) => packageName);
    for (const name of names) claims[`${name} is linked for ${platform}`] = linked.includes(name);
  }
  return claims;
}
