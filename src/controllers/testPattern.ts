import { CATEGORIES } from '@/src/music/categories';
import { isSamePad } from '@/src/project/queries';

import { COLUMN_COLOURS, UNLIT, type Light } from './lights';
import type { Control } from './profiles/profile';

const STRIPE_SPACING_PADS = 4;

/**
 * Diagonal stripes in the column colours, with the last pad pressed in white. Only a quarter of the
 * pads are lit, because a Launchpad on a weak supply restarts when many are.
 */
export function testPatternLight(
  control: Control,
  tick: number,
  lastPressed: Control | null,
): Light {
  if (control.type !== 'pad') return UNLIT;
  if (lastPressed?.type === 'pad' && isSamePad(control, lastPressed))
    return { colour: 'white', look: 'bright' };
  const isOnStripe = (control.row + control.col + tick) % STRIPE_SPACING_PADS === 0;
  return isOnStripe ? { colour: COLUMN_COLOURS[CATEGORIES[control.col]], look: 'bright' } : UNLIT;
}
