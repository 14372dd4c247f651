import { bestOf } from '@/src/music/statistics';

import type { Brief } from './brief';
import { LANES, REST, type Frame } from './encoding/frame';
import { countDegrees, degreeOfEvent, pitchEventsOf } from './encoding/pitchLadder';
import { listBarEvents } from './limits/barEvents';

/** In scale degrees: a third from its neighbours is as clear as a voice needs to be. */
const CLEAR_GAP = 2;

/** The chord without its doubled voices, and with missing tones added where there is most room. */
function complete(chord: number[], suitable: number[], size: number): number[] {
  const degrees = chord.map(degreeOfEvent);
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

/**
 * The corpus is mostly triads, so the network sometimes doubles a note where a style wants its
 * seventh or ninth. A bar's first chord gets all its tones; later ones keep their size.
 */
export function completeChords(brief: Brief, frames: readonly Frame[]): Frame[] {
  const { plan, sketch } = brief;
  return listBarEvents(brief).flatMap(({ chord: suitable }, bar) => {
    const inBar = (all: readonly Frame[]): Frame[] =>
      all.slice(bar * plan.barSteps, (bar + 1) * plan.barSteps);
    const fullSize = Math.max(...inBar(sketch.frames).map((frame) => countDegrees([frame])));
    const first = inBar(frames).find((frame) => pitchEventsOf(frame).length > 0);
    return inBar(frames).map((frame) => {
      const chord = pitchEventsOf(frame);
      const size = frame === first ? fullSize : Math.min(fullSize, chord.length);
      if (countDegrees([frame]) >= size) return frame;
      const voices = complete(chord, suitable, size);
      return [...LANES.map((lane) => voices[lane] ?? REST), ...frame.slice(LANES.length)];
    });
  });
}
