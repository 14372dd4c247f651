import { KIT_PIECES, PERCUSSION_PIECES } from '@/src/music/drumPieces';
import { DRUM_KITS } from '@/src/synth/score';
import { decaySeconds } from '@/test/measure/envelope';
import { peakDb, rmsDb } from '@/test/measure/level';
import { bandShare, centroidHz } from '@/test/measure/spectrum';
import { during, note, renderNotes } from '@/test/rendering/renderNotes';

const { kick, snare, openHat, closedHat } = KIT_PIECES;

function hit(voice, pitch, velocity = 0.9) {
  return renderNotes({ voice }, [note(1, 1, pitch, { velocity })], {
    category: 'Drums',
    meter: '3/4',
  });
}

describe.each(DRUM_KITS)('%s', (voice) => {
  test('has a sound of its own for every piece', () => {
    const tones = Object.values(KIT_PIECES).map((pitch) => centroidHz(hit(voice, pitch)));

    expect(new Set(tones.filter(Number.isFinite)).size).toBe(tones.length);
  });

  test('has weight under 120 Hz only in its kick', () => {
    const heavy = Object.values(KIT_PIECES).filter(
      (pitch) => bandShare(hit(voice, pitch), 0, 120) > 0.15,
    );

    expect(heavy).toEqual([kick]);
  });

  test('chokes the open hat with the closed one', () => {
    const ringing = renderNotes({ voice }, [note(0, 1, openHat)], { category: 'Drums' });
    const choked = renderNotes({ voice }, [note(0, 1, openHat), note(1, 1, closedHat)], {
      category: 'Drums',
    });

    expect(rmsDb(during(choked, 0.28, 0.4))).toBeLessThan(rmsDb(during(ringing, 0.28, 0.4)) - 20);
  });

  test('plays a ghost note duller than an accent', () => {
    expect(centroidHz(hit(voice, snare, 0.3))).toBeLessThan(
      0.95 * centroidHz(hit(voice, snare, 1)),
    );
  });

  test('plays a ghost note shorter than an accent', () => {
    expect(decaySeconds(hit(voice, snare, 0.3))).toBeLessThan(decaySeconds(hit(voice, snare, 1)));
  });
});

test('a closed hat at the top of the loop chokes an open one at its end', () => {
  const audio = renderNotes({ voice: 'kitAcoustic' }, [
    note(0, 1, closedHat),
    note(15, 1, openHat),
  ]);

  expect(peakDb(during(audio, 0.25, 0.5))).toBeLessThan(-90);
});

test('the hand percussion has a sound of its own for every piece', () => {
  const tones = Object.values(PERCUSSION_PIECES).map((pitch) =>
    centroidHz(hit('handPercussion', pitch)),
  );

  expect(new Set(tones.filter(Number.isFinite)).size).toBe(tones.length);
});
