import type { ClipContext } from '@/src/composer/clipContext';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { CATEGORIES } from '@/src/music/categories';
import { renderScore } from '@/src/synth/renderScore';
import type { Score } from '@/src/synth/score';
import { runToEnd } from '@/src/work/work';
import { buildContext } from '@/test/buildContext';
import type { Compose } from '@/test/composing/composeRow';
import { scoreOf } from '@/test/composing/scoreOf';
import { decaySeconds } from '@/test/measure/envelope';
import { centroidHz } from '@/test/measure/spectrum';

const CASES = CATEGORIES.map((category, index) => ({ category, style: STYLE_IDS[index] }));

/** What a prompt's words for tone and space do to the rendered sound. */
export function describePromptSound(compose: Compose): void {
  async function scoreFor(fields: Partial<ClipContext>, prompt: string): Promise<Score> {
    const context = buildContext({ ...fields, prompt, bars: 2 });
    return scoreOf({ ...(await compose(context, 1)), context }, 1);
  }

  test.each(CASES)('"bright" $style $category is brighter than "dark"', async (fields) => {
    const brightnessHz = async (prompt: string): Promise<number> =>
      centroidHz(runToEnd(renderScore(await scoreFor(fields, prompt))));

    expect(await brightnessHz('bright')).toBeGreaterThan(1.1 * (await brightnessHz('dark')));
  });

  test.each(CASES)(
    'a note of "wet" $style $category rings longer than a "dry" one',
    async (fields) => {
      const ringSeconds = async (prompt: string): Promise<number> => {
        const score = await scoreFor(fields, prompt);
        const notes = score.notes
          .slice(-1)
          .map((last) => ({ ...last, step: 1, lengthSteps: 1, glide: false }));
        return decaySeconds(runToEnd(renderScore({ ...score, notes })));
      };

      expect(await ringSeconds('wet')).toBeGreaterThan(1.2 * (await ringSeconds('dry')));
    },
  );
}
