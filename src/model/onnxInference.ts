import type * as Onnx from 'onnxruntime-common';

import type { Inference, Tensor } from './inference';

/** What the phone, browser and Node builds of ONNX Runtime have in common. */
export type OnnxRuntime = Pick<typeof Onnx, 'InferenceSession' | 'Tensor'>;

/** A step is too small to share between threads, and idle ones would spin beside the audio. */
const SESSION_OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1 };

/** `loadRuntime` is not called until a network is needed. */
export function createOnnxInference(loadRuntime: () => Promise<OnnxRuntime>): Inference {
  return {
    async load(bundle) {
      const runtime = await loadRuntime();
      const session = await runtime.InferenceSession.create(bundle, SESSION_OPTIONS);
      return {
        async run(inputs) {
          const feeds: Record<string, Onnx.Tensor> = {};
          for (const [name, { data, dims }] of Object.entries(inputs)) {
            const type = data instanceof Int32Array ? 'int32' : 'float32';
            feeds[name] = new runtime.Tensor(type, data, dims);
          }
          return (await session.run(feeds)) as Record<string, Tensor>;
        },
        release: () => session.release(),
      };
    },
  };
}
