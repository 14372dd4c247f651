import type { ClipContext, Composition, RowPart } from '@/src/composer/clipContext';
import { CATEGORIES, type Category } from '@/src/music/categories';
import { buildContext } from '@/test/buildContext';

/** A composer under test: by rules or by the model. */
export type Compose = (context: ClipContext, seed: number) => Composition | Promise<Composition>;

export interface ComposedClip extends Composition {
  context: ClipContext;
}

export type ComposedRow = Record<Category, ComposedClip>;

/** Fills a row from left to right, each clip hearing those before it. The seed also picks the chords. */
export async function composeRow(
  compose: Compose,
  fields: Partial<ClipContext>,
  seed: number,
): Promise<ComposedRow> {
  const row: Partial<ComposedRow> = {};
  const rowParts: RowPart[] = [];
  for (const [column, category] of CATEGORIES.entries()) {
    const context = buildContext({ ...fields, category, rowParts: [...rowParts] }, seed);
    const clip = await compose(context, seed * CATEGORIES.length + column);
    row[category] = { ...clip, context };
    rowParts.push({ category, prompt: context.prompt, bars: context.bars, notes: clip.notes });
  }
  return row as ComposedRow;
}
