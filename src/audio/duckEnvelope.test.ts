import { KIT_PIECES } from '@/src/music/drumPieces';
import { composeByRules } from '@/src/composer/composeByRules';
import { renderScore } from '@/src/synth/renderScore';
import { DRUM_KITS } from '@/src/synth/score';
import { runToEnd } from '@/src/work/work';
import { buildContext } from '@/test/buildContext';
import { buildLoop, hitLoop, sineAt } from '@/test/loops';
import { peak } from '@/test/measure/level';
import { framesIn, kicks } from '@/test/playback/signals';

import { duckEnvelope } from './duckEnvelope';

const envelopeOf = (drums) => runToEnd(duckEnvelope(drums));
const inMs = (frames) => frames / framesIn(0.001);

/** One second with a tenth of a second of tone in it. */
function burst(hz, startSeconds = 0.2) {
  return buildLoop(framesIn(1), (frame) => {
    const age = frame - framesIn(startSeconds);
    return age >= 0 && age < framesIn(0.1)
      ? 0.3 * Math.cos((2 * Math.PI * hz * age) / framesIn(1))
      : 0;
  });
}

describe('duckEnvelope', () => {
  it('starts within 2 ms of the kick', () => {
    const startFrame = envelopeOf(burst(80)).findIndex((value) => value > 0);

    expect(Math.abs(inMs(startFrame) - 200)).toBeLessThan(2);
  });

  it('rises in 5 ms', () => {
    const envelope = envelopeOf(burst(80));

    expect(inMs(envelope.indexOf(1) - envelope.findIndex((value) => value > 0))).toBeCloseTo(5, 1);
  });

  it('holds steady through a low kick', () => {
    const envelope = envelopeOf(burst(40));

    expect(Math.min(...envelope.subarray(framesIn(0.21), framesIn(0.3)))).toBe(1);
  });

  it('falls in 150 ms', () => {
    const envelope = envelopeOf(burst(80));
    const lastFrame = envelope.findLastIndex((value) => value > 1e-6);

    expect(inMs(lastFrame - envelope.lastIndexOf(1))).toBeCloseTo(150, 0);
  });

  it('carries a release on round the seam', () => {
    const envelope = envelopeOf(burst(80, 0.82));

    expect(envelope[0]).toBeGreaterThan(0.3);
    expect(envelope[0]).toBeCloseTo(envelope.at(-1), 3);
  });

  it('ducks fully on a quiet kit’s kicks too', () => {
    expect(peak(envelopeOf(kicks(0.08)(framesIn(1))))).toBe(1);
  });

  it.each([
    ['hats', hitLoop(framesIn(1), [0, 6000, 12_000])],
    ['a high drum', buildLoop(framesIn(1), (frame) => 0.3 * sineAt(frame, 250) * 0.9997 ** frame)],
    ['silence', buildLoop(framesIn(1), () => 0)],
  ])('stays at 0 for %s', (_, drums) => {
    expect(peak(envelopeOf(drums))).toBe(0);
  });
});

describe.each(DRUM_KITS)('duckEnvelope on the %s kit', (kit) => {
  let envelope;
  beforeAll(() => {
    const context = buildContext({ kit, bars: 1 });
    const notes = ['openHat', 'snare', 'kick'].map((piece, index) => ({
      step: 2 * index,
      lengthSteps: 1,
      pitch: KIT_PIECES[piece],
      velocity: 1,
    }));
    const { sound } = composeByRules(context, 1);
    envelope = envelopeOf(runToEnd(renderScore({ ...context, notes, sound, seed: 1 })));
  });

  it('is full within 10 ms of the kick', () => {
    expect(envelope[framesIn(0.51)]).toBe(1);
  });

  it('ignores the hat and the snare', () => {
    expect(peak(envelope.subarray(0, framesIn(0.49)))).toBe(0);
  });
});
