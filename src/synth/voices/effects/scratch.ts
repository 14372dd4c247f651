import { along, sway, type Curve } from '@/src/dsp/curve';
import { addOscillator } from '@/src/dsp/sources/oscillator';
import { addNoiseBand } from '@/src/synth/engines/layers';
import { gesture } from '@/src/synth/engines/texture';
import type { Voice } from '@/src/synth/voice';
import type { Wave } from '@/src/synth/waves';

/** What is on the record: a hoarse "aah", as harmonics with two formant humps. */
const SHOUT: Wave = [0.3, 0.4, 0.7, 1, 0.6, 0.7, 0.4, 0.15, 0.1, 0.1, 0.15, 0.25, 0.3, 0.2, 0.1];
const SHOUT_HZ = 210;
const RASP = { hz: 1700, resonance: 2, level: 0.9 };
/** The record's speed at the height of a push and of a pull, against its playing speed. */
const PUSH_SPEED = { from: 1.5, to: 2.2 };
const PULL_SPEED = { from: 0.9, to: 1.4 };
const SLOWEST_SPEED = 0.12;
/** A hand moves the record once a step, but no slower than this. */
const LONGEST_STROKE_SECONDS = 0.19;

const scratching = gesture(function* paint(samples, studio) {
  const { stepSeconds, brightness, random } = studio;
  const strokeSeconds = stepSeconds / Math.ceil(stepSeconds / LONGEST_STROKE_SECONDS);
  const handAt = sway(1 / (2 * strokeSeconds));
  const push = along(PUSH_SPEED, random.next());
  const pull = along(PULL_SPEED, random.next());
  const speedAt: Curve = (seconds) =>
    Math.max(SLOWEST_SPEED, push * handAt(seconds), -pull * handAt(seconds));
  // A cartridge gives no signal while the record stands still.
  const gainAt: Curve = (seconds) => Math.abs(handAt(seconds));

  const table = yield* studio.wavetable(SHOUT, SHOUT_HZ * push);
  yield* addOscillator(samples, { table, hzAt: (seconds) => SHOUT_HZ * speedAt(seconds), gainAt });
  const rasp = {
    hzAt: (seconds: number) => RASP.hz * brightness * speedAt(seconds),
    resonance: RASP.resonance,
    levelAt: (seconds: number) => RASP.level * gainAt(seconds),
  };
  yield* addNoiseBand(samples, rasp, studio);
});

/** A record pushed and pulled under the needle, in time. One turntable, so it stays in the centre. */
export const scratch: Voice = { ...scratching, width: 0 };
