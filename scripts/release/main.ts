import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runScript } from '../runScript';

import { checkLocalModules } from './localModules';
import { checkNativeProjects } from './nativeProjects';
import { checkOnnxRuntime } from './onnxRuntime';
import { checkPhoneBundles } from './phoneBundles';

/** Checks as much of a phone release as can be checked with no platform SDK. */
runScript(async () => {
  for (const check of [
    checkLocalModules,
    checkOnnxRuntime,
    checkNativeProjects,
    checkPhoneBundles,
  ]) {
    const folder = mkdtempSync(join(tmpdir(), 'padbloom-'));
    for (const [claim, holds] of Object.entries(check(folder))) {
      console.log(`${holds ? 'ok    ' : 'FAILED'} ${claim}`);
      if (!holds) process.exitCode = 1;
    }
    rmSync(folder, { recursive: true });
  }
});
