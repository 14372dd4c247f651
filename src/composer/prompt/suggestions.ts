import type { Category } from '@/src/music/categories';

import { readPrompt } from './readPrompt';

/** Words to offer under the prompt. Each is understood in its column. */
export const SUGGESTIONS: Record<Category, readonly string[]> = {
  Drums: [
    'punchy',
    'sparse',
    'busy',
    'no hats',
    'no kick',
    'breakbeat',
    'half time',
    'ride',
    '808',
    'dusty',
  ],
  Bass: [
    'deep',
    'acid',
    'sub',
    '808',
    'reese',
    'rolling',
    'offbeat',
    'walking',
    'gliding',
    'dirty',
  ],
  Lead: [
    'bright',
    'pluck',
    'flute',
    'bells',
    'supersaw',
    'melodic',
    'arpeggio',
    'sparse',
    'gliding',
    'echo',
  ],
  Melody: [
    'warm',
    'piano',
    'electric piano',
    'organ',
    'guitar',
    'marimba',
    'stabs',
    'arpeggio',
    'offbeat',
    'dub',
  ],
  Pad: [
    'lush',
    'dark',
    'strings',
    'glassy',
    'choir',
    'evolving',
    'gated',
    'swelling',
    'high',
    'distant',
  ],
  FX: [
    'riser',
    'impact',
    'downlifter',
    'sweep',
    'reverse',
    'vinyl',
    'rain',
    'wind',
    'zaps',
    'huge',
  ],
  Vocal: ['airy', 'chops', 'choir', 'hum', 'vocoder', 'held', 'chant', 'high', 'low', 'distant'],
  Perc: [
    'shaker',
    'congas',
    'bongos',
    'tambourine',
    'cowbell',
    'clave',
    'sparse',
    'busy',
    'syncopated',
    'echo',
  ],
};

/** Those that would add something: a prompt that names an instrument has no use for a second. */
export function suggestionsFor(prompt: string, category: Category): string[] {
  const { understood, controls } = readPrompt(prompt, category);
  return SUGGESTIONS[category].filter((words) => {
    const { voice, figure } = readPrompt(words, category).controls;
    const isSettled = (voice && controls.voice) || (figure && controls.figure);
    return !isSettled && !understood.some((said) => said === words || said.endsWith(` ${words}`));
  });
}
