import type { MidSide } from '@/src/dsp/effects/midSide';
import { mixLoop, type Placement } from '@/src/dsp/mixLoop';
import { barsToFrames } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { groupCues, toneFor, type Cue } from './cues';
import { addDrive } from './engines/drive';
import { gainLine } from './fades';
import { cutLows } from './lowCut';
import type { Score } from './score';
import type { Studio } from './studio';
import { renderSustained } from './sustainLoop';
import type { Voice } from './voice';

/** Half velocity is about 8 dB down. */
const VELOCITY_CURVE = 1.4;

function place(samples: Float32Array, { fades, note, startFrame }: Cue, gain: number): Placement {
  const level = gain * note.velocity ** VELOCITY_CURVE;
  return { samples, startFrame, gainLine: gainLine(fades, level, samples.length) };
}

/** Plays a score's notes into a dry loop, rendering each distinct tone only once. */
export function* playNotes(score: Score, voice: Voice, studio: Studio): Work<MidSide> {
  const inMid: Placement[] = [];
  const inSide: Placement[] = [];
  for (const cues of yield* groupCues(score, voice, studio)) {
    const tone = toneFor(cues, voice, studio.loopSeconds);
    const samples = yield* renderSustained(voice, tone, studio);
    // Driven one note at a time, a chord gains overtones and no mud.
    yield* addDrive(samples, score.sound.drive, tone.topHz);
    if (!voice.hasNoLows?.(tone.pitch)) yield* cutLows(samples, tone, score);

    const pan = voice.panOf?.(tone.pitch) ?? 0;
    for (const cue of cues) {
      inMid.push(place(samples, cue, 1));
      if (pan !== 0) inSide.push(place(samples, cue, -pan));
      yield;
    }
  }

  const loopFrames = barsToFrames(score.bars, score);
  const mid = yield* mixLoop(inMid, loopFrames);
  return inSide.length > 0 ? { mid, side: yield* mixLoop(inSide, loopFrames) } : { mid };
}
