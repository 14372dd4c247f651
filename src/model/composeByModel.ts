import type { ClipContext, Composition } from '@/src/composer/clipContext';
import { finishClip } from '@/src/composer/plan/finishClip';
import { planClip } from '@/src/composer/plan/planClip';
import type { Note } from '@/src/music/note';
import { createRandom } from '@/src/music/random';
import { bestOf } from '@/src/music/statistics';
import { throwIfCancelled, type YieldToScreen } from '@/src/work/work';

import { scaleNotes, writeBrief, type Brief } from './brief';
import { completeChords } from './completeChords';
import { isDrumCategory } from './encoding/drumFrames';
import type { Frame } from './encoding/frame';
import { decodePart } from './encoding/part';
import { playsChords } from './encoding/pitchedFrames';
import type { Setting } from './encoding/setting';
import { createFrameWriter } from './frameWriter';
import type { Network } from './inference';
import { judge } from './judge';
import { limitDrums } from './limits/drumLimits';
import { limitPitched } from './limits/pitchedLimits';
import { MANNERS, settingFor } from './manners';

const SLICE_MS = 6;

/** Awaited between short stretches of work. */
type Pause = () => Promise<void>;

/** Gives the screen a turn when a slice is used up, and stops a job that has been cancelled. */
function createPause(yieldToScreen: YieldToScreen, signal: AbortSignal | undefined): Pause {
  let sliceEndMs = 0;
  return async () => {
    if (performance.now() >= sliceEndMs) {
      await yieldToScreen();
      sliceEndMs = performance.now() + SLICE_MS;
    }
    throwIfCancelled(signal);
  };
}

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
  const pause = createPause(yieldToScreen, signal);
  const plan = planClip(context, seed);
  await pause();
  const brief = writeBrief(plan);
  await pause();
  const candidates = await writeCandidates(network, brief, pause);
  await pause();
  const best = bestOf(candidates, (frames) => judge(brief, frames));
  await pause();
  return finish(brief, playsChords(context.category) ? completeChords(brief, best) : best);
}
