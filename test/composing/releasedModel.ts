import { loadReleasedNetwork } from '@/scripts/nodeInference';
import { composeByModel } from '@/src/model/composeByModel';
import type { Network } from '@/src/model/inference';

import type { Compose } from './composeRow';

/** The model's composer, with the released network loaded for the length of a test file. */
export function setUpReleasedModel(): Compose {
  let network: Network;
  beforeAll(async () => {
    network = await loadReleasedNetwork();
  });
  afterAll(() => network.release());
  return (context, seed) => composeByModel(network, context, seed, async () => {});
}
