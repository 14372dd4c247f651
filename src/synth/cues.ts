/** Which tones a score needs, and which of its phrases each one serves. */
import { Midi } from 'tonal';

import { centsToRatio } from '@/src/dsp/cents';
import { fitToLoop, steady } from '@/src/dsp/curve';
import { SAMPLE_RATE_HZ } from '@/src/music/time';
import type { Work } from '@/src/work/work';

import { planFades, soundingFrames, type Fades } from './fades';
import { pitchCurve, planPhrases, type Phrase } from './phrases';
import type { Score } from './score';
import type { Studio } from './studio';
import type { Tone, Voice } from './voice';

interface Cue extends Phrase {
  fades: Fades;
  variant: number;
}

/** Velocities this close sound alike but for their level, and share a rendering. */
const SAME_TIMBRE_VELOCITY = 0.14;
const MOST_DRONE_RETUNING = centsToRatio(3) - 1;

/** Sorts the phrases into groups that one rendering can serve. */
export function* groupCues(score: Score, voice: Voice, studio: Studio): Work<Cue[][]> {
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

export function toneFor(cues: Cue[], voice: Voice, loopSeconds: number): Tone {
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
