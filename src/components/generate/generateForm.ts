import { z } from 'zod';

import { readPrompt } from '@/src/composer/prompt/readPrompt';
import { STYLE_IDS, type StyleId } from '@/src/composer/styleNames';
import { VARIATION_COUNTS } from '@/src/generation/variations';
import { CATEGORIES, CLIP_LENGTHS_BARS, DEFAULT_BARS } from '@/src/music/categories';
import { promptInput, seedInput } from '@/src/project/inputs';
import { clipAt, type Pad } from '@/src/project/queries';
import type { ProjectDocument } from '@/src/project/records';

export const generateForm = z.object({
  prompt: promptInput,
  style: z.enum(STYLE_IDS),
  bars: z.literal(CLIP_LENGTHS_BARS),
  count: z.literal(VARIATION_COUNTS),
  seed: seedInput,
});

export type TypedChoices = z.input<typeof generateForm>;
export type Choices = z.output<typeof generateForm>;

/** The sheet starts from the pad's clip, or from what a plain tap would make. */
export function startingChoices(document: ProjectDocument, pad: Pad): TypedChoices {
  const clip = clipAt(document, pad);
  return {
    prompt: clip?.prompt ?? '',
    style: clip?.style ?? document.scenes[pad.row].style,
    bars: clip?.bars ?? DEFAULT_BARS[CATEGORIES[pad.col]],
    count: 3,
    seed: '',
  };
}

/** Empty for a prompt that is over the limit, so that a huge paste is never read. */
export function usablePrompt(typed: string): string {
  return promptInput.safeParse(typed).data ?? '';
}

/** A style that the prompt names beats the one that is picked. */
export function styleInForce(prompt: string, picked: StyleId, col: number): StyleId {
  return readPrompt(usablePrompt(prompt), CATEGORIES[col]).controls.style ?? picked;
}
