import { Midi } from 'tonal';

import { fitToLoop, steady } from '@/src/dsp/curve';
import { centsToRatio } from '@/src/dsp/cents';
import { sideOf, type MidSide } from '@/src/dsp/effects/midSide';
import { mixAroundLoop } from '@/src/dsp/shaping/gain';
import { barsToFrames, SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { addDrive } from './engines/drive';
import { gainLine, planFades, soundingFrames, type Fades } from './fades';
import { cutLows } from './lowCut';
import { pitchCurve, planPhrases, type Phrase } from './phrases';
import type { Score } from './score';
import type { Studio } from './studio';
import { renderSustained } from './sustainLoop';
import type { Tone, Voice } from './voice';

interface Cue extends Phrase {
  fades: Fades;
  variant: number;
}

/** Velocities this close sound alike but for their level, and share a rendering. */
const SAME_TIMBRE_VELOCITY = 0.14;
/** Half velocity is about 8 dB down. */
const VELOCITY_CURVE = 1.4;
const MOST_DRONE_RETUNING = centsToRatio(3) - 1;

/** Sorts the phrases into groups that one rendering can serve. */
function* groupCues(score: Score, voice: Voice, studio: Studio): Work<Cue[][]> {
  const groupsByTone = new Map<string, Cue[][]>();
  for (const phrase of planPhrases(score, voice)) {
    const fades = planFades(phrase, voice, score.sound.attack, studio.ring);
    const cue = { ...phrase, fades, variant: voice.variantOf?.(phrase.note, score) ?? 0 };
    const key = JSON.stringify([cue.path, cue.variant]);
    const groups = groupsByTone.get(key) ?? [];
    const alike = groups.find(
      ([first]) => Math.abs(first.note.velocity - cue.note.velocity) <= SAME_TIMBRE_VELOCITY,
    );
    if (alike) alike.push(cue);
    else groupsByTone.set(key, [...groups, [cue]]);
    yield;
  }
  return [...groupsByTone.values()].flat();
}

/** A drone's end fades into its own start. With whole cycles in the loop the two cannot cancel. */
function droneHz(hz: number, loopSeconds: number): number {
  const fittedHz = fitToLoop(hz, loopSeconds);
  return Math.abs(fittedHz / hz - 1) <= MOST_DRONE_RETUNING ? fittedHz : hz;
}

function toneFor(cues: Cue[], voice: Voice, loopSeconds: number): Tone {
  const [first] = cues;
  const hz = Midi.midiToFreq(first.note.pitch);
  const heldSeconds = Math.max(...cues.map((cue) => cue.heldFrames)) / SAMPLE_RATE_HZ;
  const pathHz = first.path.map(({ pitch }) => Midi.midiToFreq(pitch));
  const isDrone = first.path.length === 1 && heldSeconds >= loopSeconds;
  return {
    pitch: first.note.pitch,
    hz,
    hzAt: isDrone ? steady(droneHz(hz, loopSeconds)) : pitchCurve(first, voice.glide?.seconds ?? 0),
    bottomHz: Math.min(...pathHz),
    topHz: Math.max(...pathHz),
    velocity: first.note.velocity,
    variant: first.variant,
    heldSeconds,
    frames: Math.max(...cues.map((cue) => soundingFrames(cue.fades))),
  };
}

function play(channel: Float32Array, samples: Float32Array, cue: Cue, gain: number): Work<void> {
  const line = gainLine(cue.fades, gain * cue.note.velocity ** VELOCITY_CURVE, samples.length);
  return mixAroundLoop(channel, samples, cue.startFrame, line);
}

/** Plays a score's notes into a dry loop, rendering each distinct tone only once. */
export function* playNotes(score: Score, voice: Voice, studio: Studio): Work<MidSide> {
  const loop: MidSide = { mid: new Float32Array(barsToFrames(score.bars, score)) };

  function* record(tone: Tone): Work<Float32Array> {
    const samples = yield* renderSustained(voice, tone, studio);
    // Driven one note at a time, a chord gains overtones and no mud.
    yield* addDrive(samples, score.sound.drive, tone.topHz);
    yield* cutLows(samples, tone, score);
    return samples;
  }

  for (const cues of yield* groupCues(score, voice, studio)) {
    const tone = toneFor(cues, voice, studio.loopSeconds);
    const samples = yield* record(tone);
    const sideSamples = voice.doubling ? yield* record(tone) : samples;
    const sideGain = voice.doubling ?? -(voice.panOf?.(tone.pitch) ?? 0);
    for (const cue of cues) {
      yield* play(loop.mid, samples, cue, 1);
      if (sideGain !== 0) yield* play(sideOf(loop), sideSamples, cue, sideGain);
    }
  }
  return loop;
}
