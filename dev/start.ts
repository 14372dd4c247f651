import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { dirname, join } from 'node:path';

import { runScript } from '@/scripts/runScript';

import { parseHostBehaviour } from './bundleServer/hostBehaviour';
import { serveReleasedBundle } from './bundleServer/serveReleasedBundle';

/** Slow enough that the download's progress can be seen. */
const DEFAULT_BEHAVIOUR = 'delayMs=30';

const ONNX_RUNTIME_FILES = [
  'ort.wasm.min.js',
  'ort-wasm-simd-threaded.mjs',
  'ort-wasm-simd-threaded.wasm',
];

/** Metro cannot bundle onnxruntime-web, so the preview serves it as plain files. */
function publishOnnxRuntime(): void {
  const folder = dirname(require.resolve('onnxruntime-web'));
  for (const file of ONNX_RUNTIME_FILES)
    cpSync(join(folder, file), join(__dirname, 'public/onnx', file));
}

/** A phone reaches the bundle server as it reaches Metro, over the local network. */
function localNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

/** Runs Expo for "browser", "ios" or "android", beside a server for the model download. */
async function main([target, ...expoOptions]: string[]): Promise<void> {
  const isBrowser = target === 'browser';
  const primary = parseHostBehaviour(process.env.PRIMARY_HOST ?? DEFAULT_BEHAVIOUR);
  const mirror = parseHostBehaviour(process.env.MIRROR_HOST ?? DEFAULT_BEHAVIOUR);
  if (isBrowser) publishOnnxRuntime();

  const server = await serveReleasedBundle(isBrowser ? undefined : localNetworkAddress());
  Object.assign(server.behaviour, { primary, mirror });

  const command = isBrowser ? ['start', 'dev', '--localhost'] : [`run:${target}`];
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...command, ...expoOptions],
    {
      stdio: 'inherit',
      env: {
        EXPO_PUBLIC_MODEL_PRIMARY_URL: server.urls.primary,
        EXPO_PUBLIC_MODEL_MIRROR_URL: server.urls.mirror,
        EXPO_NO_TELEMETRY: '1',
        // The preview needs neither Expo's servers nor the phone debugger that Expo would download.
        ...(isBrowser && { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }),
        ...process.env,
      },
    },
  );
  process.on('SIGTERM', () => expo.kill());
  [process.exitCode] = await once(expo, 'exit');
  server.close();
}

runScript(main);
