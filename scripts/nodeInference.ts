import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { Inference } from '@/src/model/inference';
import { createOnnxInference } from '@/src/model/onnxInference';

export function createNodeInference(): Inference {
  return createOnnxInference(async () => ({ InferenceSession, Tensor }));
}
