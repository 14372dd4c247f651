import type { Setting } from '@/src/model/encoding/setting';
import { createFrameWriter } from '@/src/model/frameWriter';
import type { Network } from '@/src/model/inference';
import { allowOnly, createBias } from '@/src/model/limits/bias';
import { METERS } from '@/src/music/meter';
import { createRandom } from '@/src/music/random';
import { total } from '@/src/music/statistics';
import type { Example } from '@/training/example';

/** The network's loss on the events of examples of one length, in nats, summed. */
export async function measureLoss(network: Network, examples: readonly Example[]): Promise<number> {
  let loss = 0;
  for (const meter of METERS) {
    const batch = examples.filter(({ setting }) => setting.meter === meter);
    if (batch.length === 0) continue;
    const settings = batch.map(({ setting }) => setting);
    const writer = createFrameWriter(network, settings, [1, 1, 1], createRandom(0));
    for (const step of batch[0].frames.keys()) {
      // Allowed nothing else, the network writes the example and reports how unlikely it found it.
      const biases = batch.map(({ frames }) => {
        const bias = createBias();
        frames[step].forEach((value, field) => allowOnly(bias, field, [value]));
        return bias;
      });
      await writer.writeStep(biases);
    }
    loss += total(writer.losses);
  }
  return loss;
}

/** Controls and style are read from the answer, which the baseline is not shown. */
export function withoutHints(example: Example): Example {
  return { ...example, setting: { ...example.setting, controls: undefined, style: undefined } };
}

/** Each example with some of its setting taken from another piece, in its meter if there is one. */
export function swapFromOtherPieces(
  examples: readonly Example[],
  take: (other: Setting) => Partial<Setting>,
): Example[] {
  const random = createRandom(0, 'swap');
  return examples.map((example) => {
    const others = examples.filter(({ piece }) => piece !== example.piece);
    const inMeter = others.filter(({ setting }) => setting.meter === example.setting.meter);
    const other = random.pick(inMeter.length > 0 ? inMeter : others);
    return { ...example, setting: { ...example.setting, ...take(other.setting) } };
  });
}
