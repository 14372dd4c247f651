import { composeByRules } from '@/src/composer/composeByRules';
import { readProgression } from '@/src/composer/harmony/romanNumerals';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { METERS } from '@/src/music/meter';
import { average } from '@/src/music/statistics';
import { buildContext } from '@/test/buildContext';
import { isSounding, onsetsOf } from '@/test/composing/noteMeasures';
import { atUsualTempo, seedsUpTo } from '@/test/composing/sampleRows';

const sing = (fields, seed) =>
  composeByRules(buildContext({ category: 'Vocal', bars: 4, ...fields }, seed), seed).notes;
const leadOf = (bars, notes) => [{ category: 'Lead', prompt: '', bars, notes }];
const leadHeldFor = (lengthSteps) => leadOf(2, [{ step: 0, lengthSteps, pitch: 81, velocity: 1 }]);

function singAfterALead(fields, seed) {
  const context = buildContext({ ...fields, category: 'Lead', prompt: '' }, seed);
  const lead = composeByRules(context, seed);
  return sing({ ...fields, rowParts: leadOf(4, lead.notes) }, seed);
}

describe.each([
  ['alone', sing],
  ['after a Lead', singAfterALead],
])('four bars sung %s', (_, singFourBars) => {
  const countNotes = (fields) =>
    STYLE_IDS.flatMap((style) =>
      seedsUpTo(12).map((seed) => {
        const meter = METERS[seed % METERS.length];
        return singFourBars({ ...atUsualTempo(style), meter, ...fields }, seed).length;
      }),
    );

  test.each([
    [4, { prompt: '' }],
    [6, { prompt: 'shout' }],
    [6, { prompt: 'chant' }],
    [4, { prompt: 'sparse' }],
    [3, { bpm: 240 }],
  ])('have at least %d notes with %j', (fewest, fields) => {
    expect(Math.min(...countNotes(fields))).toBeGreaterThanOrEqual(fewest);
  });

  test('lose over a tenth of their notes to "sparse"', () => {
    const [sparse, plain] = ['sparse', ''].map((prompt) => average(countNotes({ prompt })));
    expect(sparse).toBeLessThan(plain * 0.9);
  });
});

test('a shout comes back in the same rhythm two bars later', () => {
  for (const seed of seedsUpTo(12)) {
    const onsets = onsetsOf(sing({ style: 'techno' }, seed));
    const firstCall = onsets.filter((step) => step < 32);
    expect(onsets).toEqual([...firstCall, ...firstCall.map((step) => step + 32)]);
  }
});

test('a Lead that rests for only a beat gets a whole call in each rest', () => {
  const notes = sing({ style: 'techno', rowParts: leadHeldFor(28) }, 1);
  expect(onsetsOf(notes)).toEqual([28, 29, 30, 60, 61, 62]);
});

test('a held voice is not hurried into sixteenths by so short a rest', () => {
  const fields = { style: 'trance', chords: readProgression('i'), rowParts: leadHeldFor(28) };
  expect(onsetsOf(sing(fields, 1))).toEqual([28, 30, 60, 62]);
});

test('a held voice sings on through a change to a chord that shares no tone', () => {
  const fields = { style: 'trance', chords: readProgression('i VII'), rowParts: leadHeldFor(28) };
  expect(sing(fields, 1).filter((note) => isSounding(note, 40))).toMatchObject([
    { step: 32, glide: true },
  ]);
});

test('under a Lead that never rests, the Vocal sings what it would alone', () => {
  expect(sing({ rowParts: leadHeldFor(32) }, 1)).toEqual(sing({}, 1));
});
