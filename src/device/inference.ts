import type { Inference } from '@/src/model/inference';
import { createOnnxInference } from '@/src/model/onnxInference';

/** The library installs its native bindings on import, so it waits until a model is loaded. */
export function createDeviceInference(): Inference {
  return createOnnxInference(() => import('onnxruntime-react-native'));
}
