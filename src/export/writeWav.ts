import { DRUMS_COL, type Mix } from '@/src/audio/mixRules';
import { inFrameBlocks } from '@/src/dsp/frameBlocks';
import { createPcmEncoder, PCM_BLOCK_FRAMES } from '@/src/dsp/pcm';
import { createStreamResampler } from '@/src/dsp/resample/streamResampler';
import type { StereoAudio } from '@/src/dsp/stereoAudio';
import { wavHeader } from '@/src/dsp/wav';
import { SAMPLE_RATE_HZ, type Timing } from '@/src/music/time';
import type { SongVoice } from '@/src/playback/songVoices';
import type { Takes } from '@/src/storage/takes';
import type { Work } from '@/src/work/work';

import { createLoopLoader, type LoadLoop, type RunWork } from './loopLoader';
import type { ExportPlan } from './exportPlan';
import { mixVoices, soundsIn, type LoadedVoice } from './mixVoices';

/** No more than this much of a file is ever in memory. */
const PIECE_FRAMES = 2 * SAMPLE_RATE_HZ;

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
  ditherSeed?: number;
  /** Sees each stretch of each channel last of all, at the file's sample rate, and may change it. */
  finishSamples(samples: Float32Array): void;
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
  { mix, ditherSeed, finishSamples }: WavRecipe,
  append: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const { plan, takes, timing, run } = rendering;
  const voices = rendering.voices.filter((voice) => isNeeded(voice, mix));
  const loadLoop = createLoopLoader(takes, timing, mix, run);
  const { sampleRateHz, bitDepth } = plan.choices;
  const encode = createPcmEncoder(bitDepth, ditherSeed);
  const resampler =
    sampleRateHz === SAMPLE_RATE_HZ ? null : createStreamResampler(SAMPLE_RATE_HZ, sampleRateHz);

  function* toBytes({ left, right }: StereoAudio): Work<Uint8Array> {
    yield* inFrameBlocks(left.length, PCM_BLOCK_FRAMES, (start, end) => {
      finishSamples(left.subarray(start, end));
      finishSamples(right.subarray(start, end));
    });
    return yield* encode({ left, right });
  }

  await append(wavHeader(plan.framesPerFile, plan.choices));
  for (let startFrame = 0; startFrame < plan.songFrames; startFrame += PIECE_FRAMES) {
    const piece = { startFrame, endFrame: Math.min(plan.songFrames, startFrame + PIECE_FRAMES) };
    const sounding = voices.filter((voice) => soundsIn(voice, piece));
    const mixed = await run(mixVoices(await loadVoices(sounding, loadLoop), piece));
    const atFileRate = resampler ? await run(resampler.push(mixed)) : mixed;
    await append(await run(toBytes(atFileRate)));
  }
  if (resampler) await append(await run(toBytes(await run(resampler.finish()))));
}
