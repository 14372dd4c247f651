import { bestOf } from '@/src/music/statistics';

import type { Brief } from './brief';
import { framesInBar } from './encoding/form';
import { LANES, REST, TOP_LANE, type Frame } from './encoding/frame';
import { CLEAR_GAP, countDegrees, degreeOfEvent, pitchEventsOf } from './encoding/pitchLadder';
import { listBarEvents } from './limits/barEvents';

/** A chord of under `size` tones loses its doubled voices, and gains tones where there is most room. */
function complete(chord: number[], suitable: number[], size: number): number[] {
  const degrees = chord.map(degreeOfEvent);
  if (new Set(degrees).size >= size) return chord;
  const voices = chord.filter((_, voice) => degrees.indexOf(degrees[voice]) === voice);
  const roomFor = (event: number): number =>
    Math.min(CLEAR_GAP, ...voices.map((voice) => Math.abs(voice - event))) -
    Number(event > chord[0]);
  while (voices.length < size) {
    const missing = suitable.filter(
      (event) => !voices.map(degreeOfEvent).includes(degreeOfEvent(event)),
    );
    if (missing.length === 0) break;
    voices.push(bestOf(missing, roomFor));
  }
  return voices.sort((low, high) => high - low);
}

function withVoices(frame: Frame, voices: number[]): Frame {
  return [...LANES.map((lane) => voices[lane] ?? REST), ...frame.slice(LANES.length)];
}

/**
 * The corpus is mostly triads, so the network sometimes doubles a note where a style wants its
 * seventh or ninth. A bar's first chord gets all its tones. A Melody's later ones keep their size,
 * and a Pad's keep the first one's lower voices.
 */
export function completeChords(brief: Brief, frames: readonly Frame[]): Frame[] {
  const { plan, sketch } = brief;
  return listBarEvents(brief).flatMap(({ chord: suitable }, bar) => {
    const sketched = framesInBar(sketch.frames, bar, plan.barSteps);
    const written = framesInBar(frames, bar, plan.barSteps);
    const first = written.find((frame) => pitchEventsOf(frame).length > 0);
    if (!first) return written;
    const fullSize = Math.max(...sketched.map((frame) => countDegrees([frame])));
    const opening = complete(pitchEventsOf(first), suitable, fullSize);
    return written.map((frame) => {
      const chord = pitchEventsOf(frame);
      if (chord.length === 0) return frame;
      if (frame === first) return withVoices(frame, opening);
      if (sketch.category === 'Pad')
        return withVoices(frame, [frame[TOP_LANE], ...opening.slice(1)]);
      return withVoices(frame, complete(chord, suitable, Math.min(fullSize, chord.length)));
    });
  });
}
