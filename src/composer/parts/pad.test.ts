import { composeByRules } from '@/src/composer/composeByRules';
import { readProgression } from '@/src/composer/harmony/romanNumerals';
import { buildContext } from '@/test/buildContext';
import { seedsUpTo } from '@/test/composing/sampleRows';

test('fifty seeds give forty Pads even on chords that leave the top voice nowhere to go', () => {
  const context = buildContext({
    style: 'synthwave',
    category: 'Pad',
    meter: '7/8',
    key: { root: 'F#', mode: 'major' },
    chords: readProgression('IVadd9 V I vi'),
  });
  const pads = seedsUpTo(50).map((seed) =>
    composeByRules(context, seed)
      .notes.map(({ step, pitch }) => [step, pitch])
      .join(),
  );
  expect(new Set(pads).size).toBeGreaterThanOrEqual(40);
});
