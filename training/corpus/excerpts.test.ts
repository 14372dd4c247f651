import { Midi } from '@tonejs/midi';

import { isolateFeel } from './drums';
import { cutExamples } from './excerpts';
import { splitOf } from './sources';

const TICKS_PER_STEP = 120;

/** A track whose chords follow each other evenly through two bars. */
function addTrack(midi, { program = 0, channel = 0 }, chords) {
  const track = Object.assign(midi.addTrack(), { channel });
  track.instrument.number = program;
  const durationTicks = (32 / chords.length) * TICKS_PER_STEP;
  chords.forEach((chord, index) => {
    for (const pitch of [chord].flat())
      track.addNote({ midi: pitch, ticks: index * durationTicks, durationTicks });
  });
}

describe('two bars of a band playing E minor and then A minor', () => {
  const tune = [76, 78, 79, 76, 81, 79, 76, 76];
  const midi = new Midi();
  addTrack(midi, { channel: 9 }, [36, 38, 36, 38, 36, 38, 36, 38]);
  addTrack(midi, { channel: 1, program: 33 }, [40, 40, 33, 33]);
  addTrack(midi, { channel: 2, program: 48 }, [
    [55, 59, 64],
    [57, 60, 64],
  ]);
  addTrack(midi, { channel: 3, program: 80 }, tune);
  addTrack(
    midi,
    { channel: 4, program: 52 },
    tune.map((pitch) => pitch - 12),
  );
  const file = { name: 'band.mid', origin: 'band', split: 'training', bytes: midi.toArray() };
  const settings = cutExamples(file, [{ bars: 2, everyBars: 2 }]).map(({ setting }) => setting);

  test('each track goes to the column that it plays like', () => {
    expect(settings.map(({ category }) => category)).toEqual([
      'Drums',
      'Bass',
      'Pad',
      'Lead',
      'Vocal',
    ]);
  });

  test('the chords are the first and fourth of a minor key', () => {
    expect(settings[0]).toMatchObject({ mode: 'minor', chords: [{ degree: 0 }, { degree: 3 }] });
  });

  test('the Lead hears every part but the one that doubles it', () => {
    expect(Object.keys(settings[3].row)).toEqual(['Drums', 'Bass', 'Pad']);
  });
});

describe("a drummer's feel", () => {
  const hits = (...lateness) => lateness.map((lateSteps, step) => ({ step, lateSteps }));

  test('leaves out an even swing', () => {
    expect(isolateFeel(hits(0, 0.25, 0, 0.25))).toEqual(hits(0, 0, 0, 0));
  });

  test('is not taken from a shuffle', () => {
    expect(isolateFeel(hits(0, -0.33, 0, -0.33))).toEqual([]);
  });
});

test('a Freedoom piece shares a split with its attic versions', () => {
  const levels = Array.from({ length: 36 }, (_, level) => `${(level % 4) + 1}m${(level % 9) + 1}`);
  expect(levels.map((level) => splitOf(`freedoom-attic/musics/jute/d_c${level}.mid`))).toEqual(
    levels.map((level) => splitOf(`freedoom/musics/d_e${level}.mid`)),
  );
});
