import type { ClipContext, RowPart } from '@/src/composer/clipContext';
import { composeByRules } from '@/src/composer/composeByRules';
import { planClip } from '@/src/composer/plan/planClip';
import { VOCABULARY } from '@/src/composer/prompt/vocabulary';
import { actsIn } from '@/src/composer/prompt/term';
import { STYLE_IDS } from '@/src/composer/styleNames';
import { STYLES } from '@/src/composer/styles/styles';
import { writeBrief } from '@/src/model/brief';
import { CATEGORIES, CLIP_LENGTHS_BARS, DEFAULT_BARS, type Category } from '@/src/music/categories';
import { KEY_MODES, KEY_ROOTS } from '@/src/music/key';
import { METERS } from '@/src/music/meter';
import { createRandom, type Random } from '@/src/music/random';
import { MAX_BPM, MIN_BPM } from '@/src/music/time';
import { buildContext } from '@/test/buildContext';

import type { Example } from './example';

const COMMON_TIME_CHANCE = 0.3;
const USUAL_TEMPO_CHANCE = 0.7;
const USUAL_LENGTH_CHANCE = 0.5;
const LEFT_TO_RIGHT_CHANCE = 0.7;
const PROMPT_CHANCE = 0.5;

function drawPrompt(category: Category, random: Random): string {
  const terms = VOCABULARY.filter((term) => actsIn(term, category) && !term.style);
  return [random.pick(terms), random.pick(terms)].map(({ words }) => words[0]).join(', ');
}

function drawProject(random: Random): Partial<ClipContext> {
  const style = random.pick(STYLE_IDS);
  return {
    style,
    key: { root: random.pick(KEY_ROOTS), mode: random.pick(KEY_MODES) },
    meter: random.chance(COMMON_TIME_CHANCE) ? '4/4' : random.pick(METERS),
    bpm: random.chance(USUAL_TEMPO_CHANCE)
      ? STYLES[style].usualBpm
      : random.integer(MIN_BPM, MAX_BPM),
  };
}

/** A row by the rule composer, which stands in for the styles and meters that the corpus lacks. */
export function composeRuleExamples(seed: number): Example[] {
  const random = createRandom(seed, 'rule examples');
  const project = drawProject(random);
  const columns = random.chance(LEFT_TO_RIGHT_CHANCE) ? CATEGORIES : [...CATEGORIES].reverse();
  const rowParts: RowPart[] = [];
  return columns.map((category) => {
    const bars = random.chance(USUAL_LENGTH_CHANCE)
      ? DEFAULT_BARS[category]
      : random.pick(CLIP_LENGTHS_BARS);
    const prompt = random.chance(PROMPT_CHANCE) ? drawPrompt(category, random) : '';
    const context = buildContext(
      { ...project, category, bars, prompt, rowParts: [...rowParts] },
      seed,
    );
    const { setting, sketch } = writeBrief(planClip(context, seed));
    rowParts.push({ category, prompt, bars, notes: composeByRules(context, seed).notes });
    return {
      piece: `rules ${seed}`,
      setting: { ...setting, origin: 'rules' },
      frames: sketch.frames,
    };
  });
}
