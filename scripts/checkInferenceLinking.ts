/** Checks, with no platform SDK, that a native build would get ONNX Runtime as we need it. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const LIBRARY = 'onnxruntime-react-native';

function readLibraryFile(path: string): string {
  return readFileSync(join(dirname(require.resolve(`${LIBRARY}/package.json`)), path), 'utf8');
}

function isAutolinked(platform: 'android' | 'ios'): boolean {
  const autolinking = require.resolve('expo/bin/autolinking');
  const output = execFileSync(
    process.execPath,
    [autolinking, 'react-native-config', '--json', '--platform', platform],
    { encoding: 'utf8' },
  );
  return Boolean(JSON.parse(output).dependencies[LIBRARY]?.platforms[platform]);
}

const { version } = JSON.parse(readLibraryFile('package.json'));
const gradle = readLibraryFile('android/build.gradle');
const podspec = readLibraryFile(`${LIBRARY}.podspec`);
const loader = readLibraryFile('cpp/InferenceSessionHostObject.cpp');

const checks: Record<string, boolean> = {
  'is autolinked on Android': isAutolinked('android'),
  'is autolinked on iOS': isAutolinked('ios'),
  'does not use VersionNumber, which Gradle 9 lacks': !gradle.includes('VersionNumber'),
  // Unpinned, both take the newest native library, and those from 1.29 on carry telemetry.
  [`pins its Android library to ${version}`]: gradle.includes(`onnxruntime-android:${version}@aar`),
  [`pins its pod to ${version}`]: podspec.includes(`"onnxruntime-c", "${version}"`),
  'keeps the thread limit of a model loaded from bytes': loader.includes('arguments[count - 1]'),
};

for (const [claim, holds] of Object.entries(checks)) {
  console.log(`${holds ? 'ok    ' : 'FAILED'} ${LIBRARY} ${claim}`);
}
if (Object.values(checks).includes(false)) {
  console.error('Check react-native.config.js, and that `npm ci` applied the file in patches/.');
  process.exitCode = 1;
}
