import type { Env } from 'onnxruntime-common';

import type { Inference } from '@/src/model/inference';
import { createOnnxInference, type OnnxRuntime } from '@/src/model/onnxInference';

const RUNTIME_URL = '/onnx/ort.wasm.min.js';

/** The global that the runtime's script defines. */
declare const ort: OnnxRuntime & { env: Env };

/** Metro cannot bundle onnxruntime-web, so it comes in by a script tag. */
async function loadRuntime(): Promise<OnnxRuntime> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = RUNTIME_URL;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`${RUNTIME_URL} could not be loaded.`));
    document.head.append(script);
  });
  // Threads need a cross-origin isolated page, which the preview is not.
  ort.env.wasm.numThreads = 1;
  return ort;
}

export function createBrowserInference(): Inference {
  return createOnnxInference(loadRuntime);
}
