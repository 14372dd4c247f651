import { composeByRules } from '@/src/composer/composeByRules';
import { readProgression } from '@/src/composer/harmony/romanNumerals';
import { buildContext } from '@/test/buildContext';
import { countRepeats, MOST_REPEATS } from '@/test/composing/describeVariety';

test('fifty seeds give forty Pads even on chords that leave the top voice nowhere to go', async () => {
  const context = buildContext({
    style: 'synthwave',
    category: 'Pad',
    meter: '7/8',
    key: { root: 'F#', mode: 'major' },
    chords: readProgression('IVadd9 V I vi'),
  });
  expect(await countRepeats(composeByRules, context)).toBeLessThanOrEqual(MOST_REPEATS);
});
