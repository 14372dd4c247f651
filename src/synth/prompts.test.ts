import { composeByRules } from '@/src/composer/composeByRules';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { CATEGORIES } from '@/src/music/categories';
import { runToEnd } from '@/src/work/work';
import { buildContext } from '@/test/buildContext';
import { scoreOf } from '@/test/composing/scoreOf';
import { decaySeconds } from '@/test/measure/envelope';
import { centroidHz } from '@/test/measure/spectrum';

import { renderScore } from './renderScore';

const CASES = CATEGORIES.map((category, index) => ({ category, style: STYLE_IDS[index] }));

function scoreFor(fields, prompt) {
  const context = buildContext({ ...fields, prompt, bars: 2 });
  return scoreOf({ ...composeByRules(context, 1), context }, 1);
}

test.each(CASES)('"bright" $style $category is brighter than "dark"', (fields) => {
  const brightnessHz = (prompt) => centroidHz(runToEnd(renderScore(scoreFor(fields, prompt))));

  expect(brightnessHz('bright')).toBeGreaterThan(1.1 * brightnessHz('dark'));
});

test.each(CASES)('a note of "wet" $style $category rings longer than a "dry" one', (fields) => {
  const ringSeconds = (prompt) => {
    const score = scoreFor(fields, prompt);
    const notes = [{ ...score.notes.at(-1), step: 1, lengthSteps: 1, glide: false }];
    return decaySeconds(runToEnd(renderScore({ ...score, notes })));
  };

  expect(ringSeconds('wet')).toBeGreaterThan(1.2 * ringSeconds('dry'));
});
