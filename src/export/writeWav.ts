import { DRUMS_COL, type Mix } from '@/src/audio/mixRules';
import { CD_RATE_HZ, createStreamResampler } from '@/src/dsp/resample/streamResampler';
import { wavHeader } from '@/src/dsp/wav';
import type { Timing } from '@/src/music/time';
import type { SongVoice } from '@/src/playback/songVoices';
import type { Takes } from '@/src/storage/takes';

import type { ExportPlan } from './exportPlan';
import { createLoopLoader, type LoadLoop, type RunWork } from './loopLoader';
import { mixVoices, type LoadedVoice } from './mixVoices';
import { createPcmEncoder, type Limiter } from './pcmEncoder';
import { cutIntoPieces } from './pieces';
import { reuseRepeats } from './reuseRepeats';

/** What all the files of one export are made from. */
export interface Rendering {
  plan: ExportPlan;
  voices: SongVoice[];
  takes: Takes;
  timing: Timing;
  run: RunWork;
}

export interface WavRecipe {
  mix: Mix;
  /** It acts last of all, at the file's sample rate. */
  limiter: Limiter;
  ditherSeed: number;
}

/** Drums that are not heard may still be ducking something that is. */
function isNeeded({ clip }: SongVoice, { columns }: Mix): boolean {
  if (columns[clip.col].gain > 0) return true;
  return (
    clip.col === DRUMS_COL && columns.some(({ gain, duckAmount }) => gain > 0 && duckAmount < 0)
  );
}

async function loadVoices(voices: SongVoice[], loadLoop: LoadLoop): Promise<LoadedVoice[]> {
  const loaded: LoadedVoice[] = [];
  for (const voice of voices) loaded.push({ ...voice, ...(await loadLoop(voice.clip)) });
  return loaded;
}

/** Renders one file a piece at a time, handing its bytes to `append` in order. */
export async function writeWav(
  rendering: Rendering,
  { mix, limiter, ditherSeed }: WavRecipe,
  append: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const { plan, takes, timing, run } = rendering;
  const voices = rendering.voices.filter((voice) => isNeeded(voice, mix));
  const pieces = await run(cutIntoPieces(voices, plan.songFrames, timing));
  const loadLoop = createLoopLoader(takes, timing, mix, run);
  const mixPiece = reuseRepeats(pieces, async (piece) =>
    run(mixVoices(await loadVoices(piece.voices, loadLoop), piece)),
  );
  const { sampleRateHz, bitDepth } = plan.choices;
  const resampler = sampleRateHz === CD_RATE_HZ ? createStreamResampler() : null;
  const encode = createPcmEncoder({ bitDepth, limiter, ditherSeed });

  await append(wavHeader(plan.framesPerFile, plan.choices));
  for (const piece of pieces) {
    const mixed = await mixPiece(piece);
    const atFileRate = resampler ? await run(resampler.push(mixed)) : mixed;
    if (atFileRate.left.length > 0) await append(await run(encode(atFileRate)));
  }
  if (resampler) await append(await run(encode(await run(resampler.finish()))));
}
