import type { ClipContext, Composition } from '@/src/composer/clipContext';
import { finishClip } from '@/src/composer/plan/finishClip';
import { planClip } from '@/src/composer/plan/planClip';
import type { Category } from '@/src/music/categories';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';
import { throwIfCancelled, type YieldToScreen } from '@/src/work/work';

import { scaleNotes, writeBrief, type Brief } from './brief';
import { isDrumCategory } from './encoding/drumFrames';
import type { Frame } from './encoding/frame';
import { decodePart } from './encoding/part';
import type { Origin, Setting } from './encoding/setting';
import { createFrameWriter, type Temperatures } from './frameWriter';
import type { Network } from './inference';
import { judge } from './judge';
import { limitDrums } from './limits/drumLimits';
import { limitPitched } from './limits/pitchedLimits';
import { bestOf } from './statistics';

const CANDIDATES = 6;
const SLICE_MS = 6;

/** Whose habits each column leans on, and how freely it is drawn. No people in the corpus play FX. */
const MANNERS: Record<Category, { origin?: Origin; temperatures: Temperatures }> = {
  Drums: { origin: 'drummer', temperatures: [0.9, 0.8, 0.8] },
  Bass: { origin: 'band', temperatures: [0.95, 0.7, 0.7] },
  Lead: { origin: 'band', temperatures: [0.9, 0.7, 0.7] },
  Melody: { origin: 'band', temperatures: [0.85, 0.7, 0.7] },
  Pad: { temperatures: [0.9, 0.5, 0.5] },
  FX: { origin: 'rules', temperatures: [1.1, 0.7, 0.5] },
  Vocal: { origin: 'song', temperatures: [0.9, 0.7, 0.7] },
  Perc: { temperatures: [1, 0.8, 0.8] },
};

type Pause = () => Promise<void>;

async function writeCandidates(network: Network, brief: Brief, pause: Pause): Promise<Frame[][]> {
  const { category } = brief.setting;
  const { origin, temperatures } = MANNERS[category];
  const settings = new Array<Setting>(CANDIDATES).fill({ ...brief.setting, origin });
  const random = createRandom(brief.plan.seed, `${category} model`);
  const writer = createFrameWriter(network, settings, temperatures, random);
  const limit = isDrumCategory(category) ? limitDrums(brief) : limitPitched(brief);

  let sliceEndMs = 0;
  for (let step = 0; step < brief.sketch.frames.length; step += 1) {
    if (performance.now() >= sliceEndMs) {
      await pause();
      sliceEndMs = performance.now() + SLICE_MS;
    }
    await writer.writeStep(limit(writer.drafts));
  }
  return writer.drafts.map(({ frames }) => frames);
}

/** The frames as the clip's notes, played twice over where they fill only half of it. */
function toNotes({ plan, sketch, stepsPerFrame }: Brief, frames: Frame[]): Note[] {
  const notes = scaleNotes(decodePart({ ...sketch, frames }), stepsPerFrame);
  const writtenSteps = frames.length * stepsPerFrame;
  if (writtenSteps === plan.loopSteps) return notes;
  return [...notes, ...notes.map((note) => ({ ...note, step: note.step + writtenSteps }))];
}

/** The network has played the defining hits its own way, but rolls are finer than its frames. */
function finish(brief: Brief, frames: Frame[]): Composition {
  const { plan, stepsPerFrame } = brief;
  const frameOf = ({ step }: Note): number => Math.floor(step / stepsPerFrame);
  const rolls = plan.definingHits.filter(({ lengthSteps }) => lengthSteps < plan.stepScale);
  const notes = toNotes(brief, frames).filter(
    (note) => !rolls.some((roll) => roll.pitch === note.pitch && frameOf(roll) === frameOf(note)),
  );
  return finishClip({ ...plan, definingHits: rolls }, notes);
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
  async function pause(): Promise<void> {
    await yieldToScreen();
    throwIfCancelled(signal);
  }

  const brief = writeBrief(planClip(context, seed));
  await pause();
  const candidates = await writeCandidates(network, brief, pause);
  await pause();
  const best = bestOf(candidates, (frames) => judge(brief, frames));
  await pause();
  return finish(brief, best);
}
