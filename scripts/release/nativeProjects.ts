import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { runExpo, type Claims } from './expo';

/** The model's download, and haptics. expo-network adds ACCESS_NETWORK_STATE at build time. */
const ANDROID_PERMISSIONS = ['INTERNET', 'VIBRATE'];

function grantedPermissions(manifest: string): string[] {
  const declared = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g)];
  return declared
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name]) => name);
}

/** Generates both native projects in an empty folder, leaving a developer's own ones alone. */
export function checkNativeProjects(folder: string): Claims {
  for (const path of ['app.json', 'package.json', 'assets'])
    cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  runExpo('prebuild', folder, '--no-install');

  const read = (path: string): string => readFileSync(join(folder, path), 'utf8');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const infoPlist = read('ios/Padbloom/Info.plist');
  const launcherIcon = read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
  return {
    [`Android asks only for ${ANDROID_PERMISSIONS.join(' and ')}`]:
      String(grantedPermissions(manifest).sort()) === String(ANDROID_PERMISSIONS),
    'Android backup is off': manifest.includes('android:allowBackup="false"'),
    'Android runs no foreground service': !manifest.includes('<service'),
    'Android has a monochrome icon': launcherIcon.includes('<monochrome'),
    'Android downloads no audio binaries': ['FFmpeg', 'StaticExternalLibs'].every((name) =>
      read('android/gradle.properties').includes(`disableAudioapi${name}=true`),
    ),
    'iOS downloads no audio binaries': ['FFMPEG', 'STATIC_EXTERNAL_LIBS'].every((name) =>
      read('ios/Podfile').includes(`DISABLE_AUDIOAPI_${name}'] = '1'`),
    ),
    'iOS asks for no permission': !infoPlist.includes('UsageDescription'),
    'iOS plays on in the background': infoPlist.includes('<string>audio</string>'),
    'iOS has its icon': existsSync(
      join(folder, 'ios/Padbloom/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    ),
  };
}
