import type { RowPart } from '@/src/composer/clipContext';
import type { StyleId } from '@/src/composer/styleNames';
import { KIT_PIECES } from '@/src/music/drumPieces';
import { buildContext } from '@/test/buildContext';

import type { Compose } from './composeRow';
import { onsetsOf } from './noteMeasures';
import { atUsualTempo } from './sampleRows';

function kicksOn(steps: number[]): RowPart {
  const notes = steps.map((step) => ({
    step,
    lengthSteps: 1,
    pitch: KIT_PIECES.kick,
    velocity: 1,
  }));
  return { category: 'Drums', prompt: '', bars: 1, notes };
}

/** Changing the row's kicks changes the Bass, in the styles that follow them. */
export function describeBassAndKick(compose: Compose): void {
  async function bassOnsets(style: StyleId, kicks: number[]): Promise<number[]> {
    const context = buildContext({
      ...atUsualTempo(style),
      category: 'Bass',
      rowParts: [kicksOn(kicks)],
    });
    return onsetsOf((await compose(context, 1)).notes);
  }

  describe("the Bass and the row's kicks", () => {
    test.each(['boom-bap', 'trap', 'lo-fi'] as const)(
      '%s plays with them, wherever they fall',
      async (style) => {
        expect(await bassOnsets(style, [0, 3, 9])).toEqual(expect.arrayContaining([0, 3, 9]));
        expect(await bassOnsets(style, [0, 5, 11])).toEqual(expect.arrayContaining([0, 5, 11]));
      },
    );

    test.each(['house', 'trance'] as const)(
      '%s gives up a note when a kick takes its place',
      async (style) => {
        const [firstNote] = await bassOnsets(style, [0, 4, 8, 12]);
        expect(await bassOnsets(style, [0, firstNote, 4, 8, 12])).not.toContain(firstNote);
      },
    );
  });
}
