import { readFileSync } from 'node:fs';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { Inference, Network } from '@/src/model/inference';
import { createOnnxInference } from '@/src/model/onnxInference';
import { RELEASED_BUNDLE_PATH } from '@/training/releasedBundlePath';

export function createNodeInference(): Inference {
  return createOnnxInference(async () => ({ InferenceSession, Tensor }));
}

export function loadReleasedNetwork(): Promise<Network> {
  return createNodeInference().load(readFileSync(RELEASED_BUNDLE_PATH));
}
