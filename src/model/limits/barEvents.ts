import { pitchClassOf } from '@/src/composer/harmony/registers';
import { barAt } from '@/src/composer/rhythm/grid';
import type { Brief } from '@/src/model/brief';
import { listOnsets } from '@/src/model/encoding/controls';
import { playsChords } from '@/src/model/encoding/pitchedFrames';
import { encodePitch } from '@/src/model/encoding/pitchLadder';

/** The pitch events of the part's register that suit one bar. */
export interface BarEvents {
  chord: number[];
  /** These may fall on a beat or be held: the chord, and the suspensions of a Pad's style. */
  lasting: number[];
  /** Those, and the ones that may be passed through between beats. */
  passing: number[];
  /** The ones that may be the bar's first note: for a Bass, only the root. */
  opening: number[];
}

export function listBarEvents({ plan, sketch, setting, stepsPerFrame }: Brief): BarEvents[] {
  const { category, ladder } = sketch;
  const onsets = listOnsets(sketch);
  const encode = (pitches: number[]): number[] =>
    pitches.filter((pitch) => ladder.includes(pitch)).map((pitch) => encodePitch(pitch, ladder));

  return Array.from({ length: setting.bars }, (_, bar) => {
    if (category === 'FX') {
      const only = [onsets[0].event];
      return { chord: only, lasting: only, passing: only, opening: only };
    }
    const { root, chordPitches, passingPitches } = plan.harmony[Math.floor(bar * stepsPerFrame)];
    const chord = encode(chordPitches);
    if (playsChords(category)) {
      const tops = onsets.filter(({ step }) => barAt(step, plan) === bar).map(({ event }) => event);
      const lasting = category === 'Pad' ? [...new Set([...chord, ...tops])] : chord;
      return { chord, lasting, passing: lasting, opening: chord };
    }
    const passing = encode(passingPitches);
    const [lowestRoot = chord[0]] = encode(
      chordPitches.filter((pitch) => pitchClassOf(pitch) === root),
    );
    return {
      chord,
      lasting: chord,
      passing,
      opening: category === 'Bass' ? [lowestRoot] : passing,
    };
  });
}
