import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { CATEGORIES, type Category } from '@/src/music/categories';

const MAX_FILE_NAME_BYTES = 200;
const FALLBACK_NAME = 'Untitled';

/** What some file system refuses: these signs, control characters and halves of a character. */
const FORBIDDEN = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;

function endingOf(category?: Category): string {
  return category ? `_${category}.wav` : '.wav';
}

/** Leaves room for the longest ending, so that all of a project's files start alike. */
const MAX_TITLE_BYTES =
  MAX_FILE_NAME_BYTES - Math.max(...CATEGORIES.map((category) => endingOf(category).length));

function cutToFit(title: string): string {
  const encoder = new TextEncoder();
  let kept = '';
  for (const character of splitGraphemes(title)) {
    if (encoder.encode(kept + character).length > MAX_TITLE_BYTES) break;
    kept += character;
  }
  return kept;
}

/** `Night Drive.wav` for a mixdown, `Night Drive_Bass.wav` for a stem. */
export function exportFileName(projectName: string, category?: Category): string {
  const cleaned = projectName.replace(FORBIDDEN, '-').replace(OUTER_DOTS_AND_SPACES, '');
  const title = cutToFit(cleaned).replace(OUTER_DOTS_AND_SPACES, '') || FALLBACK_NAME;
  return title + endingOf(category);
}
