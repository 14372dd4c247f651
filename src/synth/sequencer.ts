import type { MidSide } from '@/src/dsp/effects/midSide';
import { mixLoop, type Placement } from '@/src/dsp/mixLoop';
import { barsToFrames } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { groupCues, toneFor } from './cues';
import { addDrive } from './engines/drive';
import { gainLine } from './fades';
import { cutLows } from './lowCut';
import type { Score } from './score';
import type { Studio } from './studio';
import { isLooped, recordLoop } from './sustainLoop';
import type { Tone, Voice } from './voice';

/** Half velocity is about 8 dB down. */
const VELOCITY_CURVE = 1.4;

/** Plays a score's notes into a dry loop, rendering each distinct tone only once. */
export function* playNotes(score: Score, voice: Voice, studio: Studio): Work<MidSide> {
  function* record(tone: Tone): Work<Float32Array> {
    const samples = yield* voice.render(tone, studio);
    // Driven one note at a time, a chord gains overtones and no mud.
    yield* addDrive(samples, score.sound.drive, tone.topHz);
    if (!voice.hasNoLows?.(tone.pitch)) yield* cutLows(samples, tone, score);
    return samples;
  }

  const inMid: Placement[] = [];
  const inSide: Placement[] = [];
  for (const cues of yield* groupCues(score, voice, studio)) {
    const tone = toneFor(cues, voice, studio.loopSeconds);
    const loops = isLooped(voice, tone);
    const samples = yield* loops ? recordLoop(tone, record, studio) : record(tone);
    const sideSamples = voice.doubling ? yield* record(tone) : samples;
    const sideGain = voice.doubling ?? -(voice.panOf?.(tone.pitch) ?? 0);
    for (const { fades, note, startFrame } of cues) {
      const line = gainLine(
        fades,
        note.velocity ** VELOCITY_CURVE,
        loops ? Infinity : samples.length,
      );
      inMid.push({ samples, startFrame, gainLine: line });
      if (sideGain !== 0) {
        const sideLine = line.map(({ frame, gain }) => ({ frame, gain: sideGain * gain }));
        inSide.push({ samples: sideSamples, startFrame, gainLine: sideLine });
      }
      yield;
    }
  }

  const loopFrames = barsToFrames(score.bars, score);
  const mid = yield* mixLoop(inMid, loopFrames);
  return inSide.length > 0 ? { mid, side: yield* mixLoop(inSide, loopFrames) } : { mid };
}
