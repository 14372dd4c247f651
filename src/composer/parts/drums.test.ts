import { composeByRules } from '@/src/composer/composeByRules';
import { METERS, beatStartSteps } from '@/src/music/meter';
import { secondsPerStep } from '@/src/music/time';
import { buildContext } from '@/test/buildContext';
import { hitsOn, onsetsOf } from '@/test/composing/noteMeasures';
import { seedsUpTo } from '@/test/composing/sampleRows';

const drums = (fields, seed = 1) => composeByRules(buildContext(fields), seed);
const stepsOf = (piece, fields, seed) => onsetsOf(hitsOn(drums(fields, seed), piece));

describe.each(METERS)('in %s', (meter) => {
  test.each(['house', 'techno', 'trance', 'reggaeton'])(
    '%s has a kick at the start of every group',
    (style) => {
      expect(stepsOf('kick', { style, meter, bars: 1 })).toEqual(beatStartSteps(meter));
    },
  );
});

test.each([
  ['3/4', [4, 8]],
  ['6/8', [6]],
  ['7/8', [4, 12]],
])('the backbeat is written for %s', (meter, steps) => {
  expect(stepsOf('clap', { meter, bars: 1 })).toEqual(steps);
});

test('house plays in half time at 240 BPM', () => {
  expect(stepsOf('kick', { bpm: 240, bars: 1 })).toEqual([0, 8]);
});

test('house plays in double time at 60 BPM', () => {
  expect(stepsOf('kick', { bpm: 60, bars: 1 })).toEqual([0, 2, 4, 6, 8, 10, 12, 14]);
});

test('in half time the kicks of 7/8 still start groups, and one starts each bar', () => {
  expect(stepsOf('kick', { style: 'trance', meter: '7/8', bpm: 240 })).toEqual([0, 8, 14]);
});

test('in double time 7/8 still has a kick at the start of every group', () => {
  expect(stepsOf('kick', { meter: '7/8', bpm: 60, bars: 1 })).toEqual([0, 2, 4, 8, 10, 12]);
});

test('swing in half time never delays the start of a 7/8 bar', () => {
  const kicks = hitsOn(drums({ meter: '7/8', bpm: 240, swing: 0.6 }), 'kick');
  expect(kicks.find(({ step }) => step === 14)).not.toHaveProperty('lateSteps');
});

test.each([{ prompt: 'half time' }, { style: 'reggaeton', rowStyle: 'uk-garage' }])(
  'a clip slowed by %j leaves eighths straight, as the rest of its row does',
  (fields) => {
    const { notes } = drums({ style: 'uk-garage', bpm: 140, swing: 0.62, ...fields });
    expect(notes.filter(({ lateSteps }) => lateSteps)).toEqual([]);
  },
);

test('the lo-fi backbeat is 10 to 25 ms late', () => {
  const [{ lateSteps }] = hitsOn(drums({ style: 'lo-fi', bpm: 80 }), 'rim');
  const lateMs = lateSteps * secondsPerStep(80) * 1000;
  expect(lateMs).toBeGreaterThanOrEqual(10);
  expect(lateMs).toBeLessThanOrEqual(25);
});

test('extra kicks fall only where a Bass that follows the kick has a note', () => {
  const bassSteps = [0, 2, 7, 10];
  const notes = bassSteps.map((step) => ({ step, lengthSteps: 1, pitch: 33, velocity: 1 }));
  const fields = {
    style: 'boom-bap',
    bars: 1,
    rowParts: [{ category: 'Bass', prompt: '', bars: 1, notes }],
  };
  const kicks = seedsUpTo(20).flatMap((seed) => stepsOf('kick', fields, seed));
  expect(bassSteps).toEqual(expect.arrayContaining(kicks));
});

describe('a prompt', () => {
  test('can add a piece that the style lacks', () => {
    expect(stepsOf('ride', { prompt: 'ride' })).not.toEqual([]);
  });

  test('can remove even a defining piece', () => {
    expect(stepsOf('kick', { prompt: 'no kick' })).toEqual([]);
  });

  test('for a top loop leaves out the kick', () => {
    expect(stepsOf('kick', { prompt: 'just a top loop' })).toEqual([]);
  });

  const seedsWithTomFills = (prompt) =>
    seedsUpTo(20).filter((seed) => stepsOf('midTom', { style: 'synthwave', prompt }, seed).length);

  test('can refuse fills, even in a busy beat', () => {
    expect(seedsWithTomFills('very busy, no fills')).toEqual([]);
  });

  test('can ask for a fill, even in a sparse beat', () => {
    expect(seedsWithTomFills('sparse with a fill')).toHaveLength(20);
  });

  test.each(['snare', 'claps', 'toms'])(
    'for only %s gets them even in one bar of half time',
    (piece) => {
      const clip = drums({ prompt: `only ${piece}`, bars: 1, meter: '6/8', bpm: 240 });
      expect(clip.notes).not.toEqual([]);
    },
  );

  test('can leave one piece alone in the loop', () => {
    const clip = drums({ prompt: 'kick only' });
    expect(hitsOn(clip, 'kick')).toEqual(clip.notes);
  });

  const countHats = (prompt) => stepsOf('closedHat', { style: 'boom-bap', prompt }).length;

  test('can thin one piece', () => {
    expect(countHats('fewer hats')).toBeLessThan(countHats(''));
  });

  test('can fill one piece out', () => {
    expect(countHats('more hats')).toBeGreaterThan(countHats(''));
  });

  test('gets four on the floor from a style that would play in half time', () => {
    const fields = { style: 'lo-fi', bpm: 120, bars: 1, prompt: 'four on the floor' };
    expect(stepsOf('kick', fields)).toEqual([0, 4, 8, 12]);
  });

  test('can refuse four on the floor', () => {
    expect(stepsOf('kick', { prompt: 'not four on the floor' })).not.toContain(4);
  });

  test('that says "rolling" brings no trap hat rolls into techno', () => {
    const hats = stepsOf('closedHat', { style: 'techno', prompt: 'rolling' });
    expect(hats.filter((step) => !Number.isInteger(step))).toEqual([]);
  });

  test('can refuse rolls', () => {
    const hats = stepsOf('closedHat', { style: 'trap', prompt: 'no rolls' });
    expect(hats.filter((step) => !Number.isInteger(step))).toEqual([]);
  });

  test("lays a clap on the style's own backbeat", () => {
    expect(stepsOf('clap', { style: 'reggaeton', bars: 1, prompt: 'claps' })).toEqual([
      3, 6, 11, 14,
    ]);
  });

  test('cannot silence the clip', () => {
    const prompt = 'no kick or snare or clap or rim or hats or toms or ride';
    expect(drums({ prompt }).notes).not.toEqual([]);
  });
});
