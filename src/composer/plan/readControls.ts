import type { ClipContext } from '@/src/composer/clipContext';
import type { Controls, Dial } from '@/src/composer/prompt/controls';
import { readPrompt } from '@/src/composer/prompt/readPrompt';
import { clamp } from '@/src/music/numbers';
import { total } from '@/src/music/statistics';

/** A row shares its mood. Instruments, rhythms and registers belong to the clip that named them. */
const MOOD_DIALS: readonly Dial[] = ['brightness', 'drive', 'tape', 'reverb', 'density'];
const MOOD_STRENGTH = 0.5;

/** What the prompt asks for. Where it asks for nothing, the row's prompts set the mood. */
export function readControls({ prompt, category, rowParts }: ClipContext): Controls {
  const { understood, controls } = readPrompt(prompt, category);
  // Two swings in a row would flam, so this one is handed on whole, and even past a prompt.
  controls.dials.swing ||= rowParts.find(({ swingTurns }) => swingTurns)?.swingTurns ?? 0;
  if (understood.length > 0) return controls;

  const rowDials = rowParts.map((part) => readPrompt(part.prompt, part.category).controls.dials);
  for (const dial of MOOD_DIALS) {
    controls.dials[dial] = clamp(
      total(rowDials.map((dials) => dials[dial])) * MOOD_STRENGTH,
      -1,
      1,
    );
  }
  // Reverb blurs the low end, so a Bass gets it only when its own prompt says so.
  if (category === 'Bass') controls.dials.reverb = 0;
  return controls;
}
