import type { ClipContext, Composition } from '@/src/composer/clipContext';
import { planClip } from '@/src/composer/plan/planClip';
import { createRandom } from '@/src/music/random';
import { bestOf } from '@/src/music/statistics';
import { createPause, type Pause, type YieldToScreen } from '@/src/work/work';

import { writeBrief, type Brief } from './brief';
import { isDrumCategory } from './encoding/drumFrames';
import type { Frame } from './encoding/frame';
import type { Setting } from './encoding/setting';
import { finishFrames } from './finishFrames';
import { createFrameWriter } from './frameWriter';
import type { Network } from './inference';
import { judge } from './judge';
import { limitDrums } from './limits/drumLimits';
import { limitPitched } from './limits/pitchedLimits';
import { MANNERS, settingFor } from './manners';

async function writeCandidates(network: Network, brief: Brief, pause: Pause): Promise<Frame[][]> {
  const { category } = brief.setting;
  const { temperatures, candidates } = MANNERS[category];
  const settings = new Array<Setting>(candidates).fill(settingFor(brief));
  const random = createRandom(brief.plan.seed, `${category} model`);
  const writer = createFrameWriter(network, settings, temperatures, random);
  const limit = isDrumCategory(category) ? limitDrums(brief) : limitPitched(brief);
  for (let step = 0; step < brief.sketch.frames.length; step += 1) {
    await pause();
    await writer.writeStep(writer.drafts.map(limit));
  }
  return writer.drafts.map(({ frames }) => frames);
}

/**
 * The model engine's composer: the network writes a few candidates and the best is kept. The same
 * context and seed give the same part. Rejects with `CancelledError` soon after `signal` aborts.
 */
export async function composeByModel(
  network: Network,
  context: ClipContext,
  seed: number,
  yieldToScreen: YieldToScreen,
  signal?: AbortSignal,
): Promise<Composition> {
  const pause = createPause(yieldToScreen, signal);
  const plan = planClip(context, seed);
  await pause();
  const brief = writeBrief(plan);
  await pause();
  const candidates = await writeCandidates(network, brief, pause);
  await pause();
  const best = bestOf(candidates, (frames) => judge(brief, frames));
  await pause();
  return finishFrames(brief, best);
}
