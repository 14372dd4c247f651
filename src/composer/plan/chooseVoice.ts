import type { ClipContext } from '@/src/composer/clipContext';
import type { Controls } from '@/src/composer/prompt/controls';
import { STYLES } from '@/src/composer/styles/styles';
import type { Style } from '@/src/composer/styles/style';
import type { Category } from '@/src/music/categories';
import { createRandom } from '@/src/music/random';
import { DRUM_KITS, type DrumKit, type VoiceName } from '@/src/synth/score';
import { VOICES } from '@/src/synth/voices/voices';

/** A voice appears once for each time the style lists it, which makes it that much likelier. */
function voicesOf(
  style: Style,
  category: Category,
  isWanted: (figure: string) => boolean,
): VoiceName[] {
  if (category === 'Drums') return [...style.kits];
  if (category === 'Perc') return ['handPercussion'];
  if (category === 'FX') return [...style.FX.voices];
  return Object.entries(style[category].plays).flatMap(([figure, voices]) =>
    isWanted(figure) ? voices : [],
  );
}

/** The row's kit, unless the prompt, or a style that is not the row's, calls for another. */
export function chooseKit(rowKit: DrumKit, style: Style, controls: Controls): DrumKit {
  const named = DRUM_KITS.filter((kit) => kit === controls.voice);
  const shared = style.kits.filter((kit) => kit === rowKit);
  const kits = [...named, ...shared, ...style.kits, ...DRUM_KITS];
  return kits.find((kit) => !controls.avoidedVoices.includes(kit)) ?? rowKit;
}

/** A bell or a piano cannot slide, so "gliding" passes them over. */
function suitsPrompt(voice: VoiceName, { avoidedVoices, dials }: Controls): boolean {
  return !avoidedVoices.includes(voice) && (dials.glide <= 0 || VOICES[voice].glide !== undefined);
}

/** The prompt's voice, or else one that the style uses for the figure that the prompt wants. */
export function chooseVoice(context: ClipContext, controls: Controls, seed: number): VoiceName {
  const { category, style, kit } = context;
  if (category === 'Drums') return kit;
  if (controls.voice) return controls.voice;

  const isAllowed = (figure: string): boolean =>
    !controls.avoidedFigures.some((avoided) => avoided === figure);
  const own = voicesOf(STYLES[style], category, () => true);
  const bestFirst = [
    voicesOf(STYLES[style], category, (figure) => figure === controls.figure),
    voicesOf(STYLES[style], category, isAllowed),
    own,
    Object.values(STYLES).flatMap((other) => voicesOf(other, category, isAllowed)),
  ];
  const voices = bestFirst
    .map((choices) => choices.filter((voice) => suitsPrompt(voice, controls)))
    .find((choices) => choices.length > 0);
  return createRandom(seed, `${category} voice`).pick(voices ?? own);
}
