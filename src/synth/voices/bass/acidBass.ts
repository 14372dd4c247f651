import { stepsPerBar } from '@/src/music/meter';
import { playAnalog, type AnalogPatch } from '@/src/synth/engines/analog';
import type { Voice } from '@/src/synth/voice';
import { SAW } from '@/src/synth/waves';

const PATCH: AnalogPatch = {
  wave: SAW,
  detuneCents: [0],
  filter: { cutoffHz: 750, envelopeOctaves: 2.6, decaySeconds: 0.9, resonance: 6, isSteep: true },
  drive: 0.35,
  subLevel: 0.9,
  amplifier: { attackSeconds: 0.003, decaySeconds: 2, sustain: 0.5 },
};
/** An accent throws the filter higher and drops it faster, which makes it squelch. */
const ACCENT = {
  velocity: 0.85,
  filter: { envelopeOctaves: 3.5, decaySeconds: 0.6, resonance: 8 },
};
/** A hand turns the cutoff up and back down through the loop, in this many moves. */
const KNOB_POSITIONS = 6;
const KNOB_OCTAVES = 1.1;

export const acidBass: Voice = {
  releaseSeconds: 0.02,
  glide: { seconds: 0.07, isLegato: true },
  variantOf({ step }, { bars, meter }) {
    const progress = step / (bars * stepsPerBar(meter));
    return Math.round(KNOB_POSITIONS * (1 - Math.abs(2 * progress - 1)));
  },
  render(tone, studio) {
    const octaves = KNOB_OCTAVES * studio.movement * (tone.variant / KNOB_POSITIONS - 1 / 2);
    const filter = {
      ...PATCH.filter,
      ...(tone.velocity >= ACCENT.velocity && ACCENT.filter),
      cutoffHz: PATCH.filter.cutoffHz * 2 ** octaves,
    };
    return playAnalog({ ...PATCH, filter }, tone, studio);
  },
};
