import { composeByRules } from '@/src/composer/composeByRules';
import { buildContext } from '@/test/buildContext';
import { composeAcrossStyles } from '@/test/composing/sampleRows';

test('a plain tap never makes a riser or an impact, which would wear thin in a loop', async () => {
  const clips = await composeAcrossStyles(composeByRules, 'FX', '', 60);
  expect(
    clips.filter(({ sound }) => ['riser', 'downlifter', 'impact'].includes(sound.voice)),
  ).toEqual([]);
});

test('a riser climbs for the whole length of its clip', () => {
  const { notes } = composeByRules(buildContext({ category: 'FX', bars: 8, prompt: 'riser' }), 1);
  expect(notes).toMatchObject([{ step: 0, lengthSteps: 128 }]);
});
