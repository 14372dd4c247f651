import { Midi } from 'tonal';

import { total } from '@/src/music/statistics';
import { DRUM_KITS, EFFECT_VOICES, PITCHED_VOICES } from '@/src/synth/score';
import { strongestEcho } from '@/test/measure/echo';
import { rms, rmsDb } from '@/test/measure/level';
import { centsBetween, pitchHz } from '@/test/measure/pitch';
import { bandEnergy, bandShare, centroidHz, powerSpectrum } from '@/test/measure/spectrum';
import { during, note, renderNotes } from '@/test/rendering/renderNotes';

const BASSES = PITCHED_VOICES.filter((voice) => /bass/i.test(voice));
const PADS = PITCHED_VOICES.filter((voice) => voice.endsWith('Pad'));
/** Those with no breath, and no overtones off the harmonic series, to be mistaken for aliasing. */
const HARMONIC_VOICES = [
  ...BASSES,
  'supersaw',
  'square',
  'pluck',
  'brass',
  'organ',
  'stab',
  'guitar',
  'warmPad',
  'stringPad',
  'glassPad',
];

function centsFrom(pitch, audio) {
  const hz = Midi.midiToFreq(pitch);
  return centsBetween(pitchHz(audio, { lowHz: hz * 0.7, highHz: hz * 1.4 }), hz);
}

/** How much the speakers differ, against the level in one. */
function width({ left, right }) {
  return rms(left.map((sample, frame) => sample - right[frame])) / rms(left);
}

/** The power that lies between the harmonics of `hz`, against all the power. */
function offHarmonicDb(audio, hz) {
  const { power, binHz } = powerSpectrum(audio);
  const isOff = (bin) => Math.abs(bin * binHz - Math.round((bin * binHz) / hz) * hz) > hz / 8;
  return 10 * Math.log10(total(power.filter((_, bin) => isOff(bin))) / total(power));
}

test.each(PITCHED_VOICES)('%s is in tune within 5 cents across its range', (voice) => {
  const [category, pitches] = BASSES.includes(voice)
    ? ['Bass', [28, 39, 53]]
    : ['Lead', [52, 69, 87]];
  for (const pitch of pitches) {
    const audio = renderNotes({ voice, movement: 0 }, [note(0, 9, pitch)], { category });

    expect(Math.abs(centsFrom(pitch, during(audio, 0.1, 0.8)))).toBeLessThan(5);
  }
});

test.each(HARMONIC_VOICES)('%s keeps aliasing 50 dB down on a high note', (voice) => {
  const pitch = BASSES.includes(voice) ? 67 : 91;
  const audio = renderNotes({ voice, movement: 0, brightness: 1 }, [note(0, 9, pitch)]);

  expect(offHarmonicDb(during(audio, 0.15, 0.6), Midi.midiToFreq(pitch))).toBeLessThan(-50);
});

test.each([67, 79, 91])(
  'full drive on a bright saw at note %i keeps aliasing 40 dB down',
  (pitch) => {
    const audio = renderNotes({ voice: 'supersaw', movement: 0, drive: 1 }, [note(0, 9, pitch)]);

    expect(offHarmonicDb(during(audio, 0.15, 0.6), Midi.midiToFreq(pitch))).toBeLessThan(-40);
  },
);

test.each([...DRUM_KITS, ...PITCHED_VOICES, ...EFFECT_VOICES])(
  '%s follows the brightness knob',
  (voice) => {
    const pitch = DRUM_KITS.includes(voice) ? 38 : 52;
    const brightnessHz = (brightness) =>
      centroidHz(renderNotes({ voice, brightness }, [note(1, 6, pitch)], { bpm: 240 }));

    expect(brightnessHz(0.8)).toBeGreaterThan(1.1 * brightnessHz(0.2));
  },
);

test.each(BASSES)('%s has overtones that a small speaker can play', (voice) => {
  const audio = renderNotes({ voice }, [note(1, 4, 33)], { category: 'Bass' });

  expect(bandShare(audio, 200, 5000)).toBeGreaterThan(0.015);
});

describe.each(PADS)('%s', (voice) => {
  const chord = (sound) =>
    renderNotes(
      { voice, ...sound },
      [57, 64, 72].map((pitch) => note(0, 16, pitch)),
    );

  test('is wide', () => {
    expect(width(chord())).toBeGreaterThan(0.7);
  });

  test('changes its tone as it plays', () => {
    const audio = chord({ movement: 1 });
    const tonesHz = [0, 0.4, 0.8, 1.2].map((seconds) =>
      centroidHz(during(audio, seconds, seconds + 0.2)),
    );

    expect(Math.max(...tonesHz)).toBeGreaterThan(1.15 * Math.min(...tonesHz));
  });
});

describe('the singer', () => {
  const sung = (seed) => renderNotes({ voice: 'singer' }, [note(0, 15, 64)], { seed });
  const wobbleCents = (audio, fromSeconds) => {
    const cents = [0, 0.04, 0.08, 0.12].map((later) =>
      centsFrom(64, during(audio, fromSeconds + later, fromSeconds + later + 0.06)),
    );
    return Math.max(...cents) - Math.min(...cents);
  };

  test('scoops up into a note', () => {
    expect(centsFrom(64, during(sung(1), 0, 0.07))).toBeLessThan(-10);
  });

  test('holds a note straight before the vibrato comes in', () => {
    expect(wobbleCents(sung(1), 0.15)).toBeLessThan(20);
    expect(wobbleCents(sung(1), 1)).toBeGreaterThan(45);
  });

  test('changes vowel during most long notes', () => {
    const opennessDb = (audio) => 10 * Math.log10(bandEnergy(audio, 800, 1500) / rms(audio) ** 2);
    const changesDb = [1, 2, 3, 4, 5, 6]
      .map(sung)
      .map((audio) =>
        Math.abs(opennessDb(during(audio, 0.3, 0.5)) - opennessDb(during(audio, 1.3, 1.5))),
      );

    expect(changesDb.filter((changeDb) => changeDb > 3).length).toBeGreaterThanOrEqual(4);
  });
});

test.each(['riser', 'reverseHit'])('%s peaks as its note ends', (voice) => {
  const audio = renderNotes({ voice }, [note(0, 12, 60)], { category: 'FX' });

  expect(rmsDb(during(audio, 1.1, 1.2))).toBeGreaterThan(rmsDb(during(audio, 0.2, 0.3)) + 12);
});

test.each(['rain', 'vinyl'])('%s keeps its level across the seam', (voice) => {
  const audio = renderNotes({ voice }, [note(0, 16, 60)], { category: 'FX' });

  expect(Math.abs(rmsDb(during(audio, 0, 0.25)) - rmsDb(audio))).toBeLessThan(2);
});

test.each(['rain', 'vinyl', 'wind', 'shimmer'])('%s is wide', (voice) => {
  expect(width(renderNotes({ voice }, [note(0, 16, 60)], { category: 'FX' }))).toBeGreaterThan(1);
});

test.each(['rain', 'vinyl', 'wind', 'shimmer'])('%s does not repeat within its loop', (voice) => {
  const { left } = renderNotes({ voice }, [note(0, 16, 60)], { category: 'FX' });

  expect(strongestEcho(left, 0.3)).toBeLessThan(0.15);
});
