import { FIGURES, type FigureByColumn, type FigureName } from '@/src/composer/figures/figureNames';
import type { ClipPlan } from '@/src/composer/plan/clipPlan';
import type { Repertoire } from '@/src/composer/styles/style';
import { STYLES } from '@/src/composer/styles/styles';
import { createRandom } from '@/src/music/random';
import type { VoiceName } from '@/src/synth/score';

/** What a voice is known for, when a prompt brings it into a style that does not use it. */
const SIGNATURE_FIGURES: Partial<Record<VoiceName, FigureName>> = {
  acidBass: 'acid',
  bass808: 'booming',
  reeseBass: 'sliding',
  clavinet: 'funky',
  flute: 'singing',
  stab: 'stabs',
  stringPad: 'held',
  choir: 'held',
  hum: 'singing',
  singer: 'singing',
  vocalChop: 'chopped',
};

/** The prompt's figure, or else one that the style plays on the planned voice. */
export function figureFor<Column extends keyof FigureByColumn>(
  column: Column,
  { controls, sound, seed, context }: ClipPlan,
): FigureByColumn[Column] {
  const figures: Record<string, FigureByColumn[Column]> = FIGURES[column];
  const repertoire: Repertoire<FigureName> = STYLES[context.style][column].plays;
  const names = Object.keys(figures) as FigureName[];
  const allowed = names.filter((name) => !controls.avoidedFigures.includes(name));
  const bestFirst = [
    allowed.filter((name) => name === controls.figure),
    allowed.filter((name) => repertoire[name]?.some((voice) => voice === sound.voice)),
    allowed.filter((name) => name === SIGNATURE_FIGURES[sound.voice]),
    allowed.filter((name) => name in repertoire),
    allowed,
  ];
  const choices = bestFirst.find(({ length }) => length > 0) ?? names;
  return figures[createRandom(seed, `${column} figure`).pick(choices)];
}
