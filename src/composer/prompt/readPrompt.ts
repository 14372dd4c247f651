import { NORMAL_TIME } from '@/src/composer/rhythm/pace';
import type { Category } from '@/src/music/categories';
import { clamp } from '@/src/music/numbers';

import { neutralControls, type Controls } from './controls';
import { ONLY } from './modifiers';
import { scanPrompt, type Mention } from './scanPrompt';
import { dialsTurned, type Term } from './term';

const DIAL_LIMIT = 2;

interface PromptReading {
  /** The words that had an effect, as they are shown: "dark", "less busy", "no hats". */
  understood: string[];
  controls: Controls;
}

/** A clip has one style, voice, figure and pace, so the first that is asked for stands. */
function choose(controls: Controls, { style, voice, figure, stepScale }: Term): boolean {
  controls.style ??= style;
  controls.voice ??= voice;
  controls.figure ??= figure;
  controls.stepScale ??= stepScale;
  if (style) return controls.style === style;
  if (voice) return controls.voice === voice;
  if (figure) return controls.figure === figure;
  return controls.stepScale === stepScale;
}

/** Refusing a style says nothing about which to play instead, so it has no effect. */
function refuse(controls: Controls, { style, voice, figure, stepScale }: Term): boolean {
  if (voice) controls.avoidedVoices.push(voice);
  if (figure) controls.avoidedFigures.push(figure);
  if (stepScale) controls.stepScale ??= NORMAL_TIME;
  return !style;
}

/** Returns whether the mention had an effect. */
function applyMention(controls: Controls, mention: Mention, category: Category): boolean {
  const { word, term, modifier } = mention;
  const weight = modifier?.weight ?? 1;
  if (term.dials) {
    for (const dial of dialsTurned(term, category)) {
      const turned = controls.dials[dial] + weight * (term.dials[dial] ?? 0);
      controls.dials[dial] = clamp(turned, -DIAL_LIMIT, DIAL_LIMIT);
    }
    if (weight >= 1 && !term.isNoun) controls.adjective ??= word;
    return true;
  }
  if (term.pieces) {
    for (const piece of term.pieces) controls.pieces[piece] = term.isRemoval ? -weight : weight;
    controls.hasOnlyNamedPieces ||= modifier === ONLY && !term.isRemoval;
    return true;
  }
  return weight > 0 ? choose(controls, term) : refuse(controls, term);
}

function describe({ word, term, modifier }: Mention): string {
  if (!modifier || (modifier === ONLY && !term.pieces)) return word;
  return `${modifier.words[0]} ${word}`;
}

function genericLast(mentions: Mention[]): Mention[] {
  return [
    ...mentions.filter(({ term }) => !term.isGeneric),
    ...mentions.filter(({ term }) => term.isGeneric),
  ];
}

/** What a prompt asks of a clip in this column. Words that mean nothing here are passed over. */
export function readPrompt(prompt: string, category: Category): PromptReading {
  const controls = neutralControls();
  const understood = new Set<string>();
  for (const mention of genericLast(scanPrompt(prompt, category))) {
    if (applyMention(controls, mention, category)) understood.add(describe(mention));
  }
  return { understood: [...understood], controls };
}
