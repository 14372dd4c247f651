import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { askAutolinking, type Claims } from './expo';

const LIBRARY = 'onnxruntime-react-native';

interface LinkedLibraries {
  dependencies: Partial<Record<string, { platforms: Record<string, unknown> }>>;
}

function readLibraryFile(path: string): string {
  return readFileSync(join('node_modules', LIBRARY, path), 'utf8');
}

function isLinked(platform: string): boolean {
  const { dependencies } = askAutolinking<LinkedLibraries>('react-native-config', platform);
  return Boolean(dependencies[LIBRARY]?.platforms[platform]);
}

/** What react-native.config.js and the file in patches/ are there to put right. */
export function checkOnnxRuntime(): Claims {
  const { version } = JSON.parse(readLibraryFile('package.json'));
  const gradle = readLibraryFile('android/build.gradle');
  const podspec = readLibraryFile(`${LIBRARY}.podspec`);
  const loader = readLibraryFile('cpp/InferenceSessionHostObject.cpp');
  return {
    'ONNX Runtime is linked for android': isLinked('android'),
    'ONNX Runtime is linked for ios': isLinked('ios'),
    'It does not use VersionNumber, which Gradle 9 lacks': !gradle.includes('VersionNumber'),
    'It is built for 16 KB memory pages, as Google Play requires': gradle.includes(
      'ANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON',
    ),
    'It puts no test library in the app': !/org\.mockito|junit:junit/.test(gradle),
    // Unpinned, both take the newest native library, and those from 1.29 on carry telemetry.
    [`Its Android library is pinned to ${version}`]: gradle.includes(
      `onnxruntime-android:${version}@aar`,
    ),
    [`Its pod is pinned to ${version}`]: podspec.includes(`"onnxruntime-c", "${version}"`),
    'It keeps the thread limit of a model loaded from bytes':
      loader.includes('arguments[count - 1]'),
  };
}
